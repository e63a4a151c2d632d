import type { ParseResult } from '@sootline/api-client';

interface Coordinates {
  latitude: number;
  longitude: number;
}

export type CoordinatesErrorCode = 'invalid_format' | 'swapped' | 'outside_india';

const COORDINATES_PATTERN =
  /^\(?(-?\d+(?:\.\d+)?)\s*°?\s*N?[\s,;]+(-?\d+(?:\.\d+)?)\s*°?\s*E?\)?$/i;

function isInIndia(latitude: number, longitude: number): boolean {
  return latitude >= 6 && latitude <= 38 && longitude >= 68 && longitude <= 98;
}

/** Parse decimal degrees as maps copy them: "18.7606, 73.8636" or "18.76° N, 73.86° E". */
export function parseCoordinates(input: string): ParseResult<Coordinates, CoordinatesErrorCode> {
  const match = COORDINATES_PATTERN.exec(input.trim());
  if (!match) return { ok: false, error: 'invalid_format' };
  const [latitude, longitude] = [Number(match[1]), Number(match[2])];
  if (isInIndia(latitude, longitude)) return { ok: true, value: { latitude, longitude } };
  return { ok: false, error: isInIndia(longitude, latitude) ? 'swapped' : 'outside_india' };
}
