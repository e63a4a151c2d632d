import type { Page } from '@playwright/test';
import {
  createStaffedCentre,
  createUniqueEmail,
  createUniqueGstin,
  createUniqueSerial,
  getFixturePath,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, getButton, searchForRow, test } from '../portal/fixtures';
import { addPhotos, fillFields, pickFiles, pressButton } from '../support/app';

async function advanceStage(staffApp: Page, stage: string) {
  await pressButton(staffApp, `Advance to ${stage}`);
  await pressButton(staffApp, 'Advance Stage');
  await expect(staffApp.getByText(`Moved to ${stage}`, { exact: true })).toBeVisible();
}

test('a job runs from registration to a closed ticket', async ({ page, openApp, openPortal }) => {
  test.slow();
  const [gstin, serial] = [createUniqueGstin(), createUniqueSerial()];
  const { centre, technician } = await createStaffedCentre();
  const oemApp = await openApp();

  await test.step('the OEM registers', async () => {
    await pressButton(oemApp, 'Register your company');
    await fillFields(oemApp, {
      'Company name': 'Godavari Tippers Pvt Ltd',
      GSTIN: gstin.toLowerCase(),
      'Billing address': 'Plot 9, MIDC Ambad, Nashik',
      'Your name': 'Anil Pawar',
      Phone: '+91 98765 43210',
      'E-mail': createUniqueEmail(),
      Password: randomUUID(),
    });
    await pressButton(oemApp, 'Register');
    await expect(oemApp.getByText('We are checking your details')).toBeVisible();
  });

  await test.step('the admin approves the account', async () => {
    await openPortal('/accounts');
    await searchForRow(page, gstin);
    await getButton(page, 'Approve').click();
    await expect(page.getByText('Godavari Tippers Pvt Ltd approved')).toBeVisible();
  });

  const ticketNumber = await test.step('the OEM submits a job', async () => {
    await oemApp.reload();
    await pressButton(oemApp, 'New Job');
    await fillFields(oemApp, {
      Registration: 'MH 15 JA 3320',
      Make: 'Tata',
      Model: 'Signa 4825',
      Year: '2023',
      Odometer: '1,84,200',
      'Filter 1 serial': serial,
    });
    await addPhotos(oemApp, ['filter-before.jpg', 'filter-before-2.jpg']);
    await expect(oemApp.getByText('2 of 10')).toBeVisible();
    await pressButton(oemApp, 'Submit');
    return oemApp.getByText(/^DPF-\d{4}-\d{6}$/).innerText();
  });

  await test.step('the admin approves the job', async () => {
    await page.getByRole('link', { name: 'Job approvals' }).click();
    await expect(page.getByRole('heading', { name: 'Job approvals' })).toBeVisible();
    await searchForRow(page, ticketNumber);
    await expect(page.getByText(serial, { exact: true })).toBeVisible();
    await getButton(page, 'Approve').click();
    await expect(page.getByText(`${ticketNumber} approved`)).toBeVisible();
  });

  await test.step('the OEM chooses a centre', async () => {
    await oemApp.getByText(ticketNumber, { exact: true }).click();
    await pressButton(oemApp, 'Choose Centre');
    await oemApp.getByText(centre.name).click();
    await pressButton(oemApp, `Send to ${centre.name}`);
    await expect(oemApp.getByText('Waiting for the centre')).toBeVisible();
  });

  await test.step('the centre cleans, checks and delivers the filter', async () => {
    const staffApp = await openApp({ account: technician });
    await staffApp.getByText(ticketNumber).click();
    await pressButton(staffApp, 'Accept');
    for (const stage of ['Logistics', 'Processing', 'Quality check']) {
      await advanceStage(staffApp, stage);
    }
    await pressButton(staffApp, new RegExp(serial));
    await fillFields(staffApp, {
      'Back-pressure before': '18.4',
      'Back-pressure after': '4.2',
      'Weight before': '14.860',
      'Weight after': '14,55',
    });
    await staffApp.getByRole('radio', { name: 'Pass' }).click();
    await addPhotos(staffApp, ['filter-after.jpg']);
    await expect(staffApp.getByRole('button', { name: 'View or remove photo 1' })).toBeVisible();
    await pressButton(staffApp, 'Save QC');
    await pickFiles(staffApp, /^Report/, ['report.pdf']);
    await advanceStage(staffApp, 'Delivery');
    await advanceStage(staffApp, 'Delivered');
  });

  await test.step('the OEM downloads the report and closes the ticket', async () => {
    await oemApp.reload();
    await expect(oemApp.getByText('18.4 to 4.2 kPa')).toBeVisible();
    const download = oemApp.waitForEvent('download');
    await pressButton(oemApp, /^Download Report/);
    expect(readFileSync(await (await download).path())).toEqual(
      readFileSync(getFixturePath('report.pdf')),
    );
    await pressButton(oemApp, 'Close Ticket');
    await pressButton(oemApp, 'Yes, close it');
    await expect(oemApp.getByText('This ticket is closed.')).toBeVisible();
  });
});
