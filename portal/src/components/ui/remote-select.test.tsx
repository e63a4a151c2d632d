import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { renderWithProviders } from '@/testing/render';

import { RemoteSelect } from './remote-select';

it("hides the previous term's options as soon as the text changes", async () => {
  renderWithProviders(
    <RemoteSelect
      label="City"
      fieldName="city"
      queryKey={['cities']}
      searchItems={(term) => Promise.resolve({ results: [term ? 'Pune' : 'Mumbai'] })}
      toOption={(name) => ({ value: name, label: name })}
      getEmptyMessage={() => 'No city'}
      defaultItem={null}
      onSelect={vi.fn()}
    />,
  );
  await userEvent.click(screen.getByRole('combobox'));
  await screen.findByText('Mumbai');

  await userEvent.keyboard('p');

  expect(screen.queryByText('Mumbai')).toBeNull();
});
