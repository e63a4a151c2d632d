import { getJobSubtitle } from './job-text';

test('a subtitle has no hyphen at which its ticket number could wrap', () => {
  const job = { vehicle_registration: 'MH 14 HG 0937', ticket_number: 'DPF-2027-000108' };

  expect(getJobSubtitle(job)).toBe('MH 14 HG 0937 · DPF\u20112027\u2011000108');
});
