export const PRESSURE_UNITS = ['kpa', 'mbar', 'inches_of_water'] as const;

export type PressureUnit = (typeof PRESSURE_UNITS)[number];

// The conventional inch of water: 25.4 mm at 1000 kg/m³ and standard gravity (249.08891 Pa).
export const KPA_PER_UNIT: Record<PressureUnit, number> = {
  kpa: 1,
  mbar: 0.1,
  inches_of_water: 0.24908891,
};

const DECIMAL_COUNT = 3;

/** Return `value` as the API's three-decimal string in kPa. */
export function convertToKpa(value: string, unit: PressureUnit): string {
  return (Number(value) * KPA_PER_UNIT[unit]).toFixed(DECIMAL_COUNT);
}

/**
 * Return the shortest number in `unit` that converts back to exactly `kpa`, a three-decimal string.
 * A reading therefore reopens as it was typed, and saving it again changes nothing.
 */
export function convertFromKpa(kpa: string, unit: PressureUnit): string {
  const value = Number(kpa) / KPA_PER_UNIT[unit];
  for (let decimalCount = 0; decimalCount < DECIMAL_COUNT; decimalCount++) {
    const text = value.toFixed(decimalCount);
    if (convertToKpa(text, unit) === kpa) return text;
  }
  return value.toFixed(DECIMAL_COUNT);
}
