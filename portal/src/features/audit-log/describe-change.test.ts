import { expect, it } from 'vitest';

import { describeChange } from './describe-change';

it.each([
  ['update', 'Technician', 'Administrator', 'Technician → Administrator'],
  ['update', 'Plot 14', null, 'Plot 14 → empty'],
  ['update', null, null, 'changed'],
  ['create', null, 'Hosur', 'Hosur'],
  ['delete', 'Hosur', null, 'Hosur'],
] as const)('describes %s from %s to %s as "%s"', (action, before, after, expected) => {
  expect(describeChange({ field: '', field_label: '', before, after }, action)).toBe(expected);
});

it('groups the digits of a phone number', () => {
  const change = { field: 'phone', field_label: 'Phone', before: null, after: '+919876543210' };

  expect(describeChange(change, 'update')).toBe('empty → +91 98765 43210');
});

it("names an account's status as the Accounts page does", () => {
  const change = { field: 'status', field_label: 'Status', before: 'Pending', after: 'Approved' };

  expect(describeChange(change, 'update')).toBe('Waiting → Approved');
});
