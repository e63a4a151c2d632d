import { Select, TextInput } from '@mantine/core';
import { createEmployee, formatPhone, listCentres, updateEmployee } from '@sootline/api-client';
import type { CreatedEmployee, Employee, EmployeeRole } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { Icon } from '@/components/ui/icon';
import { RemoteSelect } from '@/components/ui/remote-select';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { pickChangedFields } from '@/lib/changed-fields';
import { EMPLOYEE_ROLES, ROLE_LABELS } from '@/lib/labels';
import type { CentreChoice } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { employeeSchema } from './employee-schema';

const ROLE_OPTIONS = EMPLOYEE_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS: Record<EmployeeRole, string> = {
  technician: 'Works on one centre’s jobs in the phone app.',
  centre_manager: 'Runs one centre and works on its jobs in the phone app.',
  admin: 'Can do everything in this portal, and belongs to no centre.',
};

interface EmployeeDialogProps {
  /** Omit to add an employee. */
  employee?: Employee;
  /** The preselected centre of a new employee. */
  defaultCentre?: CentreChoice;
  onCreated?: (employee: CreatedEmployee) => void;
  onClose: () => void;
}

export default function EmployeeDialog({
  employee,
  defaultCentre,
  onCreated,
  onClose,
}: EmployeeDialogProps): ReactNode {
  const client = useApiClient();
  const initialCentre = employee?.centre ?? defaultCentre ?? null;
  const { form, submission } = useApiForm({
    initialValues: {
      name: employee?.name ?? '',
      email: employee?.email ?? '',
      phone: formatPhone(employee?.phone ?? ''),
      role: employee?.role ?? 'technician',
      centre_id: initialCentre?.id ?? null,
    },
    schema: employeeSchema,
    send: (body): Promise<Employee | CreatedEmployee> =>
      employee
        ? updateEmployee(client, employee.id, pickChangedFields(body, employee))
        : createEmployee(client, body),
    onSuccess: (savedEmployee) => {
      if ('temporary_password' in savedEmployee) onCreated?.(savedEmployee);
      else showSuccessToast(`${savedEmployee.name} saved`);
      onClose();
    },
  });
  const { role } = form.values;

  return (
    <FormDialog
      title={employee ? 'Edit employee' : 'Add employee'}
      submitLabel={employee ? 'Save changes' : 'Add employee'}
      submission={submission}
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="E-mail" type="email" autoComplete="off" {...form.getInputProps('email')} />
      <TextInput
        label="Phone (optional)"
        type="tel"
        autoComplete="off"
        {...form.getInputProps('phone')}
      />
      <Select
        label="Role"
        description={ROLE_DESCRIPTIONS[role]}
        data={ROLE_OPTIONS}
        allowDeselect={false}
        checkIconPosition="right"
        rightSection={<Icon name="keyboardArrowDown" />}
        {...form.getInputProps('role')}
      />
      <RemoteSelect<CentreChoice>
        label="Centre"
        placeholder="Search for a centre"
        // Hidden rather than unmounted, so that the choice survives a change of role and back.
        display={role === 'admin' ? 'none' : undefined}
        fieldName="centre_id"
        error={form.errors.centre_id}
        queryKey={['centres', 'options']}
        searchItems={(search) => listCentres(client, { search, is_active: true })}
        toOption={({ id, name }) => ({ value: id, label: name })}
        getEmptyMessage={(term) =>
          term ? 'No active centre matches.' : 'Add a centre first, under Centres.'
        }
        defaultItem={initialCentre}
        onSelect={(centre) => form.setFieldValue('centre_id', centre.id)}
      />
    </FormDialog>
  );
}
