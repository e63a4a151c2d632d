import { createComment } from '@sootline/api-client';
import {
  completeFilterQc,
  createApprovedOem,
  createEmployeeAccount,
  createJobScenario,
  createStaffedCentre,
  createSubmittedJob,
  moveJobToStatus,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { test } from '../portal/fixtures';
import { saveBothWidths, saveWholePage } from '../portal/screenshots';

const ADDRESS =
  'Survey 118/2B, behind the petroleum depot, Shikrapur Road, Village Mahalunge, Taluka Khed, Pune 410501';
const PERSON_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Krishnamurthy';
const NOTE = 'The regeneration lamp stays on, and the machine loses power under load. '.repeat(4);

/** A delivered job whose filter was not cleaned, and a waiting job, with long text in each field. */
async function createLongTextRecords() {
  const reference = randomUUID().slice(0, 8).toUpperCase();
  const oem = await createApprovedOem({
    company_name: `Shree Siddhivinayak Heavy Haulage and Earthmoving Contractors ${reference} Private Limited`,
    address: ADDRESS,
    name: PERSON_NAME,
  });
  const staffedCentre = await createStaffedCentre({
    name: `Maharashtra Industrial Emission Control and Filter Restoration Centre ${reference}`,
    city: 'Pimpri-Chinchwad Industrial Area, Maharashtra',
    address: ADDRESS,
  });
  const email = `venkatanarasimha.rajuvaripeta.${reference}@emissioncontrol.example`;
  const centre_id = staffedCentre.centre.id;
  await createEmployeeAccount({ role: 'centre_manager', centre_id, name: PERSON_NAME, email });
  const options = {
    serials: [`A0014907492-21B-00000-${reference}`],
    submission: {
      vehicle_registration: 'EXCAVATOR-EX1200V-CHASSIS-0000417-PIT-7B',
      make: 'Tata Hitachi Construction Machinery',
      model: 'EX 1200V Backhoe, heavy-duty mining specification',
      odometer_km: 1_984_200,
      engine_hours: 92_480,
      notes: NOTE,
    },
  };
  const scenario = await createJobScenario('QualityCheck', { ...options, oem, staffedCentre });
  await completeFilterQc(scenario, scenario.job.filters[0], {
    qc_pass: false,
    is_not_cleaned: true,
    failure_reason: 'cracked',
    failure_note: NOTE,
  });
  await moveJobToStatus(scenario, 'Delivered');
  await createComment(oem.client, scenario.job.id, { id: randomUUID(), text: NOTE });
  await createSubmittedJob(oem, options);
  return { reference, job: scenario.job };
}

test('portal pages with long text', async ({ page, openPortal }) => {
  test.slow();
  const { reference, job } = await createLongTextRecords();
  await openPortal(`/jobs/${job.id}`);
  await saveBothWidths(page, 'job-long-text');
  await page.goto(`/filters/${job.filters[0].serial}`);
  await saveWholePage(page, 'filter-history-long-text');
  await page.goto(`/analytics?centre_id=${job.centre!.id}`);
  await saveWholePage(page, 'analytics-long-text');
  await page.goto(`/accounts?status=all&search=${reference}`);
  await saveWholePage(page, 'accounts-long-text');

  for (const name of ['job-approvals', 'jobs', 'filters', 'centres', 'employees', 'audit-log']) {
    await page.goto(`/${name}?search=${reference}`);
    await saveWholePage(page, `${name}-long-text`);
  }
});
