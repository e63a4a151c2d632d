/** A parsed value, or a stable code that each client maps to its own wording. */
export type ParseResult<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };
