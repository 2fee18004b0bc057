import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { reloadQueries } from './reload-queries';

beforeEach(() => jest.useFakeTimers());

test('a change during the first load replaces the older reply', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['queueItems'];
  let serverValue = 'before';
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, serverValue));
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);

  serverValue = 'after';
  void reloadQueries(queryClient, queryKey);
  await jest.advanceTimersByTimeAsync(300);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

test('a change during a load that no screen observes leaves the reply invalidated', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['library'];
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, 'before'));
  void queryClient.query({ queryKey, queryFn });

  void reloadQueries(queryClient, queryKey);
  await jest.advanceTimersByTimeAsync(300);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 'before',
    isInvalidated: true,
  });
});
