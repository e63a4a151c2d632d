import { readFileSync } from 'node:fs';
import path from 'node:path';

export type FixtureName =
  'filter-before.jpg' | 'filter-before-2.jpg' | 'filter-after.jpg' | 'report.pdf';

export function getFixturePath(name: FixtureName): string {
  return path.join(__dirname, '../fixtures', name);
}

export function readFixture(name: FixtureName): File {
  return new File([readFileSync(getFixturePath(name))], name);
}
