import { convertFromKpa, convertToKpa, PRESSURE_UNITS } from './pressure-units';

const listNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

it.each([
  ['16.2', 'kpa', '16.200'],
  ['162', 'mbar', '16.200'],
  ['10', 'inches_of_water', '2.491'],
] as const)('converts %s %s to %s kPa', (value, unit, expectedKpa) => {
  expect(convertToKpa(value, unit)).toBe(expectedKpa);
});

describe.each(PRESSURE_UNITS)('in %s', (unit) => {
  it('reopens every two-decimal reading up to 200 as it was typed', () => {
    const readings = listNumbers(20_000).map((hundredths) => String(hundredths / 100));

    const driftedReadings = readings.filter(
      (reading) => convertFromKpa(convertToKpa(reading, unit), unit) !== reading,
    );

    expect(driftedReadings).toEqual([]);
  });

  it('saves every stored value up to 30 kPa again without a change', () => {
    const storedValues = listNumbers(30_000).map((pascals) => (pascals / 1000).toFixed(3));

    const driftedValues = storedValues.filter(
      (kpa) => convertToKpa(convertFromKpa(kpa, unit), unit) !== kpa,
    );

    expect(driftedValues).toEqual([]);
  });
});
