import { createFakeStorage } from '@/dev/fakes/storage';

import { createAccountStorage } from './storage';

it('reads a value back for the same account', async () => {
  const storage = createFakeStorage();
  await createAccountStorage(storage, 'first').setItem('draft', 'text');

  expect(await createAccountStorage(storage, 'first').getItem('draft')).toBe('text');
});

it("hides one account's value from another", async () => {
  const storage = createFakeStorage();
  await createAccountStorage(storage, 'first').setItem('draft', 'text');

  expect(await createAccountStorage(storage, 'second').getItem('draft')).toBeNull();
});

it("erases one account's items and no other's", async () => {
  const storage = createFakeStorage();
  const deletedAccount = createAccountStorage(storage, 'deleted');
  await deletedAccount.setItem('drafts', 'erased');
  await createAccountStorage(storage, 'other').setItem('drafts', 'kept');

  await deletedAccount.erase();

  expect([...storage.items.values()]).toEqual(['kept']);
});

it('ignores a write after the erasure', async () => {
  const storage = createFakeStorage();
  const deletedAccount = createAccountStorage(storage, 'deleted');
  await deletedAccount.erase();

  await deletedAccount.setItem('drafts', 'late');

  expect(storage.items.size).toBe(0);
});
