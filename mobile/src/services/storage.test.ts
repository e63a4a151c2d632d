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
