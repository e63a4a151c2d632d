import { acceptInvitation, inviteColleague } from '@sootline/api-client';
import { randomUUID } from 'node:crypto';

import type { OemAccount } from './accounts';
import { createUniqueEmail } from './identifiers';
import { readMailedCode } from './mailbox';
import { createAnonymousClient, loadAccount } from './sessions';
import type { Account } from './sessions';

/** Invite a new user to `owner`'s organisation, and accept the invitation. */
export async function createColleague(owner: OemAccount, name = 'Kiran Desai'): Promise<Account> {
  const credentials = { email: createUniqueEmail(), password: randomUUID() };
  await inviteColleague(owner.client, owner.organisation.id, { email: credentials.email });
  const code = await readMailedCode(credentials.email);
  const body = { ...credentials, code, name, phone: '9822012345' };
  return loadAccount(credentials, await acceptInvitation(createAnonymousClient(), body));
}
