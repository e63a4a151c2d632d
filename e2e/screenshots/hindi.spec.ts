import type { Page } from '@playwright/test';
import { rejectOrganisation } from '@sootline/api-client';
import {
  createApprovedOem,
  createColleague,
  createJobScenario,
  createPendingOem,
  getDemoAccount,
} from '@sootline/test-support';

import { pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { captureWhenShown } from './capture';

function selectHindi(page: Page) {
  return page.addInitScript(() => localStorage.setItem('language', 'hi'));
}

function openTab(page: Page, name: RegExp) {
  return page.getByRole('tab', { name }).click();
}

test('language picker, Sign-in and Register', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'English · हिन्दी');
  await captureWhenShown(page, 'Phone’s language', 'language');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await captureWhenShown(page, 'फ़ोन की भाषा', 'hindi-language');
  await pressButton(page, 'वापस');
  await captureWhenShown(page, 'पासवर्ड भूल गए?', 'hindi-sign-in');
  await pressButton(page, 'कंपनी रजिस्टर करें');
  await pressButton(page, 'रजिस्टर करें');
  await captureWhenShown(page, 'राज्य चुनें।', 'hindi-register', 1300);
  await page.getByRole('combobox', { name: 'राज्य' }).click();
  await captureWhenShown(page, 'असम (18)', 'hindi-states');
});

test('awaiting approval', async ({ openApp }) => {
  const page = await openApp({ account: await createPendingOem(), prepare: selectHindi });
  await captureWhenShown(page, 'जाँच जारी', 'hindi-awaiting-approval');
});

test('rejected company', async ({ openApp }) => {
  const account = await createPendingOem();
  const admin = await getDemoAccount('admin');
  await rejectOrganisation(admin.client, account.organisation.id, {
    reason: 'GSTIN रद्द हो चुका है।',
  });
  const page = await openApp({ account, prepare: selectHindi });
  await captureWhenShown(page, 'सपोर्ट को कॉल करें', 'hindi-awaiting-approval-rejected');
});

test('OEM tabs', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), prepare: selectHindi });
  await captureWhenShown(page, 'DPF-', 'hindi-jobs');
  await openTab(page, /^अपडेट/);
  await captureWhenShown(page, 'DPF-', 'hindi-updates');
  await openTab(page, /^प्रोफ़ाइल/);
  await captureWhenShown(page, 'बिलिंग का पता', 'hindi-profile', 1300);
  await openTab(page, /^फ़िल्टर/);
  await captureWhenShown(page, 'बार सफ़ाई', 'hindi-filters');
  await page.getByText('बार सफ़ाई').first().click();
  await captureWhenShown(page, 'गाड़ियाँ', 'hindi-filter-history', 1300);
});

test('Colleagues and Delete account', async ({ openApp }) => {
  const owner = await createApprovedOem();
  const colleague = await createColleague(owner, 'किरण देसाई');
  const ownerPage = await openApp({ account: owner, path: '/colleagues', prepare: selectHindi });
  await captureWhenShown(ownerPage, 'ओनर बनाएँ', 'hindi-colleagues');

  const page = await openApp({ account: colleague, path: '/profile/delete', prepare: selectHindi });
  await captureWhenShown(page, 'क्या बना रहेगा', 'hindi-delete-account');
});

test('New Job with errors', async ({ openApp }) => {
  const account = await createApprovedOem();
  const page = await openApp({ account, path: '/jobs/new', prepare: selectHindi });
  await pressButton(page, 'सबमिट करें');
  await captureWhenShown(page, 'मेक डालें।', 'hindi-new-job', 1600);
});

test('Choose Centre', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Approved');
  const path = `/jobs/${job.id}/choose-centre`;
  const page = await openApp({ account: oem, path, prepare: selectHindi });
  await captureWhenShown(page, 'जगह है', 'hindi-choose-centre');
});

test('delivered job', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}`, prepare: selectHindi });
  await captureWhenShown(page, 'टाइमलाइन', 'hindi-job-delivered', 1600);
});

test('queue and centre figures', async ({ openApp }) => {
  const account = await getDemoAccount('centre_manager');
  const page = await openApp({ account, prepare: selectHindi });
  await openTab(page, /^काम जारी/);
  await captureWhenShown(page, 'इस स्टेज में', 'hindi-queue');
  await page.goto('/centre');
  await captureWhenShown(page, 'पास रेट', 'hindi-centre', 1300);
});

test('incoming job', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('CentreSelected');
  const path = `/jobs/${job.id}`;
  const page = await openApp({ account: technician, path, prepare: selectHindi });
  await captureWhenShown(page, 'टाइमलाइन', 'hindi-job-incoming');
  await pressButton(page, 'ट्रांसफ़र करें');
  await captureWhenShown(page, 'सीधी लाइन में', 'hindi-transfer');
});

test('checklist and QC Entry', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('QualityCheck');
  const path = `/jobs/${job.id}`;
  const page = await openApp({ account: technician, path, prepare: selectHindi });
  await captureWhenShown(page, 'डिलीवरी से पहले', 'hindi-checklist', 1300);
  await pressButton(page, new RegExp(`^${job.filters[0]!.serial}`));
  await captureWhenShown(page, 'सफ़ाई का तरीका', 'hindi-qc-entry', 1300);
});

test('a Devanagari name in the English interface', async ({ openApp }) => {
  const account = await createApprovedOem({ name: 'श्रीकृष्ण द्विवेदी' });
  const page = await openApp({ account, path: '/profile' });
  await captureWhenShown(page, 'श्रीकृष्ण द्विवेदी', 'profile-devanagari-name');
});
