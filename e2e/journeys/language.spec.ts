import { createJobScenario } from '@sootline/test-support';

import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

// The preview runs React Compiler and Jest does not, so only this test can see memoised text.
test('a change of language reaches the times on a mounted screen', async ({ openApp }) => {
  const { oem } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem });
  await expect(page.getByText(/Just now|min ago/)).toBeVisible();
  await page.getByRole('tab', { name: /^Profile/ }).click();
  await pressButton(page, /^Language/);

  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await pressButton(page, 'वापस');
  await page.getByRole('tab', { name: /^जॉब/ }).click();

  await expect(page.getByText(/अभी-अभी|मिनट पहले/)).toBeVisible();
});
