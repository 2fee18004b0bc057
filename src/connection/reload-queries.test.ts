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
