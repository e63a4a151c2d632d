/**
 * Return the fields of `body` that differ from `record`. An edit sends only those, so that it does
 * not undo what someone else has changed since `record` was loaded.
 */
export function pickChangedFields<Body extends object>(
  body: Body,
  record: Partial<Record<keyof Body, unknown>>,
): Partial<Body> {
  const changes: Partial<Body> = {};
  for (const name in body) {
    if (body[name] !== record[name]) changes[name] = body[name];
  }
  return changes;
}
