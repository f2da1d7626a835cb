import '@/services/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import ListRow from '@/components/ui/ListRow';
import QueryList from '@/components/ui/QueryList';
import { useConnectionStore } from '@/stores/connectionStore';
import { buildPage } from '@tests/support/mockApi';

const TWO_PAGES = { pages: [buildPage([{ id: '1', name: 'Ana' }]), buildPage([{ id: '2', name: 'Luis' }])] };

async function renderList(queryOverrides, listProps) {
  const query = { fetchStatus: 'idle', refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryOverrides };
  render(
    <QueryList
      query={query}
      renderItem={({ item }) => <ListRow title={item.name} />}
      empty={{ icon: 'cube-outline', title: 'Nothing yet' }}
      {...listProps}
    />,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return query;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('shows a skeleton while loading', async () => {
  await renderList({ isPending: true, fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [false, 'Nothing yet'],
  [true, 'No matches'],
])('explains an empty list when isFiltered is %s', async (isFiltered, expectedTitle) => {
  await renderList({ data: { pages: [buildPage([])] } }, { isFiltered });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('asks for a connection when nothing has loaded offline', async () => {
  useConnectionStore.setState({ isOnline: false });

  await renderList({ isPending: true, fetchStatus: 'paused' });

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

test('refetches with Retry after an error', async () => {
  const query = await renderList({ isError: true, error: new Error('Request failed') });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('shows the rows of every page', async () => {
  await renderList({ data: TWO_PAGES });

  expect(screen.getAllByText(/^(Ana|Luis)$/)).toHaveLength(2);
});

test('loads the next page when the end is in view', async () => {
  const query = await renderList({ data: TWO_PAGES, hasNextPage: true });

  expect(query.fetchNextPage).toHaveBeenCalled();
});

test('keeps the rows and says so when a refresh fails', async () => {
  await renderList({ data: TWO_PAGES, isError: true, error: new Error('Request failed') });

  expect(screen.getByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText('This list may be incomplete')).toBeOnTheScreen();
});
