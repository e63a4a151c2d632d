import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { REPOSITORY_ROOT } from './processes';

/** server/dev/mailbox.py writes one JSON file for each message, named by its time. */
const MAILBOX_DIRECTORY = path.join(REPOSITORY_ROOT, 'server/var/mailbox');
const CODE_PATTERN = /^Code: (\S+)$/m;
const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 50;

/**
 * Wait for a reset or invitation code that was mailed to `email`, and return the newest. This
 * empties the address's mailbox, so the next call waits for a new message. Every test server shares
 * the directory, so `email` should come from createUniqueEmail.
 */
export async function readMailedCode(email: string): Promise<string> {
  const addressHash = createHash('sha256').update(email.trim().toLowerCase()).digest('hex');
  const directory = path.join(MAILBOX_DIRECTORY, addressHash);
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const code = listCodes(directory).at(-1);
    if (code) {
      rmSync(directory, { recursive: true });
      return code;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No code was mailed to ${email} within ${TIMEOUT_MS} ms.`);
}

function listCodes(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .flatMap((fileName) => {
      const { body }: { body: string } = JSON.parse(
        readFileSync(path.join(directory, fileName), 'utf8'),
      );
      return CODE_PATTERN.exec(body)?.[1] ?? [];
    });
}
