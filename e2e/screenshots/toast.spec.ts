import { createJobScenario } from '@sootline/test-support';

import { fillFields, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { captureWhenShown } from './capture';

test('a toast above the tab bar and the floating button', async ({ openApp }) => {
  const { oem } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem });
  await pressButton(page, 'New Job');
  await fillFields(page, { Registration: 'MH 12 RT 2204' });
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await captureWhenShown(page, 'Draft discarded', 'toast');
});
