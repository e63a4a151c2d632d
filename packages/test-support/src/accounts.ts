import {
  approveOrganisation,
  createCentre,
  createEmployee,
  registerOrganisation,
  setFirstPassword,
  updateCentre,
} from '@sootline/api-client';
import type {
  Centre,
  CentreInputRequest,
  EmployeeInputRequest,
  Organisation,
  RegistrationRequest,
} from '@sootline/api-client';
import { randomUUID } from 'node:crypto';

import { createUniqueEmail, createUniqueGstin } from './identifiers';
import { createAnonymousClient, getDemoAccount, loadAccount } from './sessions';
import type { Account } from './sessions';

export interface OemAccount extends Account {
  organisation: Organisation;
}

export interface StaffedCentre {
  centre: Centre;
  technician: Account;
}

/** Register an organisation, which stays Pending. */
export async function createPendingOem(
  overrides?: Partial<RegistrationRequest>,
): Promise<OemAccount> {
  const registration = {
    company_name: 'Sahyadri Motors Pvt Ltd',
    gstin: createUniqueGstin(),
    state_code: '27',
    address: 'Plot 14, MIDC Chakan, Pune',
    name: 'Meera Kulkarni',
    phone: '9876543210',
    email: createUniqueEmail(),
    password: randomUUID(),
    ...overrides,
  };
  const { email, password } = registration;
  const account = await loadAccount(
    { email, password },
    await registerOrganisation(createAnonymousClient(), registration),
  );
  return { ...account, organisation: account.user.organisation! };
}

export async function approveOem(oem: OemAccount): Promise<OemAccount> {
  const admin = await getDemoAccount('admin');
  const { id, gstin } = oem.organisation;
  const organisation = await approveOrganisation(admin.client, id, { gstin });
  return { ...oem, organisation, user: { ...oem.user, organisation } };
}

export async function createApprovedOem(
  overrides?: Partial<RegistrationRequest>,
): Promise<OemAccount> {
  return approveOem(await createPendingOem(overrides));
}

/** Create an employee who has already replaced the temporary password. */
export async function createEmployeeAccount(
  overrides: Pick<EmployeeInputRequest, 'role'> & Partial<EmployeeInputRequest>,
): Promise<Account> {
  const admin = await getDemoAccount('admin');
  const { email, temporary_password } = await createEmployee(admin.client, {
    name: 'Ravi Patil',
    email: createUniqueEmail(),
    phone: '9876501234',
    ...overrides,
  });
  const password = randomUUID();
  const body = { email, temporary_password, new_password: password };
  return loadAccount({ email, password }, await setFirstPassword(createAnonymousClient(), body));
}

const createdCentreIds: string[] = [];

export async function createStaffedCentre(
  overrides?: Partial<CentreInputRequest>,
): Promise<StaffedCentre> {
  const admin = await getDemoAccount('admin');
  const centre = await createCentre(admin.client, {
    name: `Talegaon Centre ${randomUUID().slice(0, 6).toUpperCase()}`,
    city: 'Talegaon, Maharashtra',
    address: 'Gat 112, MIDC Talegaon',
    phone: '02026123456',
    latitude: 18.735,
    longitude: 73.675,
    ...overrides,
  });
  createdCentreIds.push(centre.id);
  return {
    centre,
    technician: await createEmployeeAccount({ role: 'technician', centre_id: centre.id }),
  };
}

/** Stop the intake of the centres that `createStaffedCentre` has made, which hides them from OEMs. */
export async function pauseCreatedCentres(): Promise<void> {
  for (const centreId of createdCentreIds.splice(0)) {
    const admin = await getDemoAccount('admin');
    await updateCentre(admin.client, centreId, { is_accepting_jobs: false });
  }
}
