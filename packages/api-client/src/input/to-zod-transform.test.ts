import { expect, test } from 'vitest';
import { z } from 'zod';

import { parseSerial } from './serial';
import { toZodTransform } from './to-zod-transform';

const schema = z.string().transform(toZodTransform(parseSerial, (code) => `serial.${code}`));

test('outputs the parsed value', () => {
  expect(schema.parse(' ab-1234')).toBe('AB-1234');
});

test('reports the message for the error code', () => {
  expect(schema.safeParse('AB').error?.issues).toMatchObject([{ message: 'serial.too_short' }]);
});
