import { z } from 'zod';

import type { ParseResult } from './parse-result';

/**
 * Adapt a parser for `z.string().transform(...)`. `getMessage` maps the parser's error code to
 * the message of the zod issue.
 */
export function toZodTransform<Value, ErrorCode extends string>(
  parseInput: (input: string) => ParseResult<Value, ErrorCode>,
  getMessage: (errorCode: ErrorCode) => string,
): (input: string, context: z.RefinementCtx) => Value {
  return (input, context) => {
    const result = parseInput(input);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: getMessage(result.error) });
    return z.NEVER;
  };
}
