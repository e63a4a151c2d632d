import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { notificationKeys } from '@/stores/query-cache/notification-keys';
import { createQueryClient } from '@/stores/query-cache/query-client';

import { useCachedUnreadCommentCount } from './notification-queries';

const mockClient = { get: jest.fn() };
jest.mock('@/stores/account-context', () => ({ useApiClient: () => mockClient }));

function UnreadCount({ jobId }: { jobId: string }) {
  return <Text>{`${jobId}: ${useCachedUnreadCommentCount(jobId)}`}</Text>;
}

function renderCounts() {
  const queryClient = createQueryClient();
  const setCounts = (counts: Record<string, number>) =>
    queryClient.setQueryData(notificationKeys.commentCounts, { unread_by_job_id: counts });
  const renderedJobIds: string[] = [];
  setCounts({ first: 1, second: 1 });
  render(
    <QueryClientProvider client={queryClient}>
      {['first', 'second', 'third'].map((jobId) => (
        <Profiler key={jobId} id={jobId} onRender={() => renderedJobIds.push(jobId)}>
          <UnreadCount jobId={jobId} />
        </Profiler>
      ))}
    </QueryClientProvider>,
  );
  return { setCounts, renderedJobIds };
}

describe('useCachedUnreadCommentCount', () => {
  it('re-renders only the caller whose count changes', async () => {
    const { setCounts, renderedJobIds } = renderCounts();
    const mountCount = renderedJobIds.length;

    act(() => void setCounts({ first: 2, second: 1 }));

    await screen.findByText('first: 2');
    expect(renderedJobIds.slice(mountCount)).toEqual(['first']);
  });

  it('sends no request', async () => {
    renderCounts();

    await screen.findByText('third: 0');
    expect(mockClient.get).not.toHaveBeenCalled();
  });
});
