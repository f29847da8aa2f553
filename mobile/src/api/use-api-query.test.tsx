import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppRuntimeContext } from '@/context/app-runtime';
import { usePagedQuery } from './use-api-query';

const QUERY_KEY = ['customer'];
const NEXT_CURSORS = { first: 'second', second: 'third', third: null };

let queryClient;
let requestedCursors;

async function requestPage(_api, cursor = 'first') {
  requestedCursors.push(cursor);
  return { response: { ok: true }, data: { items: [cursor], nextCursor: NEXT_CURSORS[cursor] } };
}

function renderPagedQuery() {
  return renderHook(() => usePagedQuery(QUERY_KEY, requestPage, { staleTime: Infinity }), {
    wrapper: ({ children }) => (
      <AppRuntimeContext value={{}}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AppRuntimeContext>
    ),
  });
}

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  requestedCursors = [];
});

it('requests no further page for a refetch that another one has replaced', async () => {
  const page = { items: [], nextCursor: null };
  queryClient.setQueryData(QUERY_KEY, { pages: [page, page, page], pageParams: ['', 'a', 'b'] });
  const { result } = renderPagedQuery();

  await act(() => Promise.all([queryClient.invalidateQueries(), queryClient.invalidateQueries()]));

  await waitFor(() => expect(result.current.data).toEqual(['first', 'second', 'third']));
  expect(requestedCursors).toEqual(['first', 'first', 'second', 'third']);
});

it('caches a first page that arrives after its screen has unmounted', async () => {
  const { unmount } = renderPagedQuery();

  unmount();

  await waitFor(() => expect(queryClient.getQueryData(QUERY_KEY)?.pages).toHaveLength(1));
});
