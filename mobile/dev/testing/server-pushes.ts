import { REPOSITORY_ROOT } from '@sootline/test-support';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { PushMessage } from '@/notifications/push-adapter';

/** Return what the real server has sent to `token`, oldest first. server/dev/push.py records it. */
export function listServerPushes(token: string): PushMessage[] {
  const tokenHash = createHash('sha256').update(token).digest('hex');
  const filePath = path.join(REPOSITORY_ROOT, `server/var/pushes/${tokenHash}.jsonl`);
  const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').split('\n') : [];
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}
