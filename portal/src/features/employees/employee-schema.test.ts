import { expect, it } from 'vitest';

import { employeeSchema } from './employee-schema';

const VALUES = {
  name: 'Ravi Patil',
  email: ' Ravi@Sootline.example ',
  phone: '',
  role: 'technician',
  centre_id: 'chakan',
};

it('normalizes the e-mail address', () => {
  expect(employeeSchema.parse(VALUES).email).toBe('ravi@sootline.example');
});

it('drops the centre of an admin', () => {
  expect(employeeSchema.parse({ ...VALUES, role: 'admin' }).centre_id).toBeNull();
});

it('reports a missing centre together with other errors', () => {
  const { error } = employeeSchema.safeParse({ ...VALUES, email: '', centre_id: null });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['email'], ['centre_id']]);
});
