import type { ApiClient } from '../../client';
import type {
  CreatedEmployee,
  Employee,
  EmployeeInputRequest,
  ListEmployeesData,
  PaginatedEmployeeList,
  PatchedEmployeeInputRequest,
} from '../../generated';

export async function listEmployees(
  client: ApiClient,
  query?: ListEmployeesData['query'],
): Promise<PaginatedEmployeeList> {
  const { data } = await client.get<PaginatedEmployeeList>('/employees', { params: query });
  return data;
}

export async function createEmployee(
  client: ApiClient,
  body: EmployeeInputRequest,
): Promise<CreatedEmployee> {
  const { data } = await client.post<CreatedEmployee>('/employees', body);
  return data;
}

export async function updateEmployee(
  client: ApiClient,
  employeeId: string,
  body: PatchedEmployeeInputRequest,
): Promise<Employee> {
  const { data } = await client.patch<Employee>(`/employees/${employeeId}`, body);
  return data;
}

/** Signs the employee out, and resolves with a new temporary password. */
export async function resetEmployeePassword(
  client: ApiClient,
  employeeId: string,
): Promise<CreatedEmployee> {
  const { data } = await client.post<CreatedEmployee>(`/employees/${employeeId}/reset-password`);
  return data;
}
