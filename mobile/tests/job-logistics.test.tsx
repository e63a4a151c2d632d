import { acceptJob, getJob } from '@sootline/api-client';
import { createJobScenario, type Account, type JobScenario } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';
import { formatDay, listUpcomingDays } from '@/lib/promised-date';

async function openJob({ credentials }: Account, { job }: Pick<JobScenario, 'job'>) {
  const { services } = await renderApp({ credentials, url: `/jobs/${job.id}` });
  await screen.findByText('Timeline');
  return services;
}

function choosePromisedDate(isoDate: string) {
  fireEvent.press(screen.getByRole('combobox', { name: /^Promised date/ }));
  fireEvent.press(screen.getByText(formatDay(isoDate)));
}

describe('pickup', () => {
  async function sendWithEditedPickup() {
    const scenario = await createJobScenario('Approved');
    await openJob(scenario.oem, scenario);
    pressButton('Choose Centre');
    fireEvent.press(await screen.findByText(/^Pickup from/));
    fillFields({
      'Pickup address': 'Gate 2, Wagholi quarry',
      'Contact at that address': 'Sanjay More',
      'Contact’s phone': '098220 12345',
    });
    pressButton('Use these details');
    await screen.findByText('Pickup from Gate 2, Wagholi quarry');
    fillFields({ 'Sending from': 'poona' });
    await screen.findByText(/straight line from Pune/);
    fireEvent.press(screen.getByText(scenario.centre.name));
    pressButton(`Send to ${scenario.centre.name}`);
    await screen.findByText('Waiting for the centre');
    screen.unmount();
    return scenario;
  }

  it('reaches the centre, which can call the contact', async () => {
    const scenario = await sendWithEditedPickup();
    const { linking } = await openJob(scenario.technician, scenario);

    pressButton('Call Sanjay More');

    expect(screen.getByText('Gate 2, Wagholi quarry')).toBeVisible();
    expect(linking.openUrl).toHaveBeenCalledWith('tel:+919822012345');
  });

  it('is remembered, with the city, for the next job', async () => {
    const { oem, centre, technician } = await sendWithEditedPickup();
    await openJob(
      oem,
      await createJobScenario('Approved', { oem, staffedCentre: { centre, technician } }),
    );

    pressButton('Choose Centre');

    expect(await screen.findByText('Pickup from Gate 2, Wagholi quarry')).toBeVisible();
    expect(screen.getByLabelText('Sending from')).toHaveDisplayValue('Pune, Maharashtra');
  });
});

describe('the promised date', () => {
  const [firstDate, laterDate] = listUpcomingDays(5).slice(-2) as [string, string];

  it('is set on Accept', async () => {
    const scenario = await createJobScenario('CentreSelected');
    await openJob(scenario.technician, scenario);
    choosePromisedDate(firstDate);

    pressButton('Accept');

    expect(await screen.findByText(`Due ${formatDay(firstDate)}`)).toBeVisible();
  });

  it('is changed with a reason that the OEM sees', async () => {
    const scenario = await createJobScenario('CentreSelected');
    const { job, oem, technician } = scenario;
    await acceptJob(technician.client, job.id, {
      from_status: job.status,
      promised_date: firstDate,
    });
    await openJob(technician, scenario);
    pressButton(/^Due /);
    choosePromisedDate(laterDate);
    fillFields({ Reason: 'The oven is down.' });

    pressButton('Save Date');

    await screen.findByText(`Due ${formatDay(laterDate)}`);
    screen.unmount();
    await openJob(oem, scenario);
    expect(screen.getByText(`Expected back by ${formatDay(laterDate)}`)).toBeVisible();
    expect(
      screen.getByText(/^Promised date moved from .+ \d+ \w+ The oven is down\.$/),
    ).toBeVisible();
  });
});

describe('shipment details', () => {
  it('are recorded on advancing, and corrected in the timeline', async () => {
    const scenario = await createJobScenario('Accepted');
    await openJob(scenario.technician, scenario);
    pressButton('Advance to Logistics');
    fillFields({ Carrier: 'VRL', 'Docket number': '8841', 'E-way bill number': '3510 0123 4567' });
    pressButton('Advance Stage');
    await screen.findByText('Carrier: VRL\nDocket 8841\nE-way bill 351001234567');

    pressButton('Correct details: Logistics');
    fillFields({ 'Docket number': '8842' });
    pressButton('Save Details');

    expect(
      await screen.findByText(/^Carrier: VRL\sDocket 8842\sE-way bill 351001234567/),
    ).toBeVisible();
  });

  it("keep the receiver's photo when the name is corrected", async () => {
    const scenario = await createJobScenario('Delivery');
    await openJob(scenario.technician, scenario);
    pressButton('Advance to Delivered');
    fillFields({ 'Received by': 'Sanjay' });
    await takePhotos(1);
    pressButton('Advance Stage');
    await screen.findByText('Received by Sanjay');

    pressButton('Correct details: Delivered');
    fillFields({ 'Received by': 'Sanjay More' });
    pressButton('Save Details');

    await screen.findByText(/^Received by Sanjay More/);
    expect(screen.getByLabelText('Delivery photo 1 of 1')).toBeVisible();
  });
});

test('the centre sees that the OEM marked the vehicle as off road', async () => {
  const scenario = await createJobScenario('CentreSelected');
  await openJob(scenario.oem, scenario);

  fireEvent(screen.getByLabelText('Vehicle off road'), 'valueChange', true);

  await screen.findByText('Marked as off road');
  screen.unmount();
  await openJob(scenario.technician, scenario);
  expect(screen.getByText('Vehicle off road')).toBeVisible();
});

test('the OEM cancels a job with a reason', async () => {
  const scenario = await createJobScenario('Approved');
  await openJob(scenario.oem, scenario);
  pressButton(/^Cancel job/);
  fillFields({ Reason: 'The vehicle was sold.' });

  pressButton('Yes, cancel it');

  await screen.findByText('This job was cancelled');
  const { events } = await getJob(scenario.oem.client, scenario.job.id);
  expect(events.at(-1)).toMatchObject({ action: 'cancel', note: 'The vehicle was sold.' });
});
