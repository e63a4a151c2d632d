import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { usePagedRows } from '@/hooks/use-paged-rows';
import { createApiError, renderWithProviders } from '@/testing/render';

import { DataTable } from './data-table';
import { OutdatedNotice } from './outdated-notice';

const FIRST_PAGE = { results: [{ id: 'Chakan' }], next: 'cursor-2' };
const SECOND_PAGE = { results: [{ id: 'Hosur' }], next: null };
const EMPTY_PAGE = { results: [], next: null };

interface CentreTableProps {
  fetchPage: (cursor?: string) => Promise<{ results: { id: string }[]; next: string | null }>;
  term?: string;
  onSelect?: (rowId: string) => void;
}

function CentreTable({ fetchPage, term = '', onSelect }: CentreTableProps) {
  return (
    <DataTable
      rowsLabel="centres"
      columns={[{ header: 'Name', renderCell: (row) => row.id }]}
      pagedRows={usePagedRows(['centres'], fetchPage)}
      search={{ text: term, term, setText: vi.fn() }}
      emptyState={{ icon: 'warehouse', title: 'No centres yet', description: 'Add one.' }}
      onSelect={onSelect}
    />
  );
}

it('is busy until the first page arrives', () => {
  renderWithProviders(<CentreTable fetchPage={() => new Promise(vi.fn())} />);

  expect(screen.getByRole('table').getAttribute('aria-busy')).toBe('true');
});

it('shows the empty state when there are no rows', async () => {
  renderWithProviders(<CentreTable fetchPage={async () => EMPTY_PAGE} />);

  expect(await screen.findByText('No centres yet')).toBeDefined();
});

it('shows the no-match state when a search finds no rows', async () => {
  renderWithProviders(<CentreTable fetchPage={async () => EMPTY_PAGE} term="Agra" />);

  expect(await screen.findByText('No centres match')).toBeDefined();
});

it('loads the rows on Retry after a failure', async () => {
  const fetchPage = vi
    .fn()
    .mockRejectedValueOnce(createApiError(400, 'invalid'))
    .mockResolvedValue(FIRST_PAGE);
  renderWithProviders(<CentreTable fetchPage={fetchPage} />);

  await userEvent.click(await screen.findByText('Retry'));

  expect(await screen.findByText('Chakan')).toBeDefined();
});

it("appends the page at the server's cursor", async () => {
  const fetchPage = async (cursor?: string) => (cursor === 'cursor-2' ? SECOND_PAGE : FIRST_PAGE);
  renderWithProviders(<CentreTable fetchPage={fetchPage} />);

  await userEvent.click(await screen.findByText('Show more'));
  await screen.findByText('Hosur');

  expect(screen.getAllByRole('cell').map((cell) => cell.textContent)).toEqual(['Chakan', 'Hosur']);
});

it('keeps its rows when a later request fails', async () => {
  const fetchPage = vi
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValue(createApiError(400, 'invalid'));
  renderWithProviders(<CentreTable fetchPage={fetchPage} />);

  await userEvent.click(await screen.findByText('Show more'));
  await screen.findByText('Could not load more. Try again.');

  expect(screen.getByText('Chakan')).toBeDefined();
});

it('does not mark the page as outdated when only the next page fails', async () => {
  const fetchPage = vi
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValue(createApiError(400, 'invalid'));
  renderWithProviders(
    <>
      <OutdatedNotice />
      <CentreTable fetchPage={fetchPage} />
    </>,
  );

  await userEvent.click(await screen.findByText('Show more'));
  await screen.findByText('Could not load more. Try again.');

  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

it('selects a row from the keyboard', async () => {
  const onSelect = vi.fn();
  renderWithProviders(<CentreTable fetchPage={async () => FIRST_PAGE} onSelect={onSelect} />);
  await screen.findByText('Chakan');

  await userEvent.keyboard('{Tab}{Enter}');

  expect(onSelect).toHaveBeenCalledExactlyOnceWith('Chakan');
});
