import { buildMe, buildOrganisation, buildStaffMe } from '@/dev/in-memory-api';

import { canOpenRoute } from './route-access';

const users = {
  owner: buildMe(),
  colleague: buildMe({ is_owner: false }),
  pendingOwner: buildMe({ organisation: buildOrganisation({ status: 'Pending' }) }),
  technician: buildStaffMe({ role: 'technician' }),
  manager: buildStaffMe({ role: 'centre_manager' }),
};

it.each([
  ['example', ['owner', 'colleague', 'pendingOwner', 'technician', 'manager']],
  ['(oem)/example', ['owner', 'colleague', 'pendingOwner']],
  ['(oem)/(approved)/example', ['owner', 'colleague']],
  ['(oem)/(unapproved)/example', ['pendingOwner']],
  ['(oem)/(owner)/example', ['owner', 'pendingOwner']],
  ['(staff)/example', ['technician', 'manager']],
  ['(staff)/(manager)/example', ['manager']],
  ['(misspelt)/example', []],
])('opens %s to %j', (routeName, expectedUsers) => {
  const admittedUsers = Object.keys(users).filter((name) => canOpenRoute(users[name], routeName));

  expect(admittedUsers).toEqual(expectedUsers);
});
