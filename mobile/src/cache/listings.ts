import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type { Home } from '@townbell/contract/home';

interface Row {
  id: string;
}

type List<Item> = Page<Item> | InfiniteData<Page<Item>>;

interface Listing {
  /** The paths of the lists that have a row for such a record. */
  lists: string[];
  /** Those of them whose rows are whole records, where some hold only summaries. */
  wholeIn?: string[];
  /** What changes on Home when the record is gone. */
  leaveHome?: (home: Home, id: string) => Partial<Home>;
}

const without = <Item extends Row>(rows: Item[] | undefined, id: string): Item[] =>
  rows?.filter((row) => row.id !== id) ?? [];

/** Where else each kind of record shows, by the path under which one is read. */
const LISTINGS: Partial<Record<string, Listing>> = {
  '/events': {
    lists: ['/events', '/me/events'],
    leaveHome: ({ nextEvent }, id) => ({ nextEvent: nextEvent?.id === id ? null : nextEvent }),
  },
  '/groups': { lists: ['/me/groups', '/group-applications'] },
  '/incidents': { lists: ['/incidents', '/reports', '/me/reports'], wholeIn: ['/incidents'] },
  '/listed-groups': { lists: ['/groups'] },
  '/modules': { lists: ['/modules'] },
  '/news': {
    lists: ['/news'],
    leaveHome: ({ news, pinned }, id) => ({ news: without(news, id), pinned: without(pinned, id) }),
  },
  '/results': { lists: ['/reports', '/me/reports'] },
  '/tasks': { lists: ['/tasks'], leaveHome: ({ tasks }, id) => ({ tasks: without(tasks, id) }) },
  '/users': { lists: ['/users'] },
};

const pathOf = (queryKey: QueryKey): string => String(queryKey[1]);

/** The replies that the phone has for these paths, with whatever filters they were asked. */
const repliesTo = (queryClient: QueryClient, paths: string[] = []): Query[] =>
  queryClient.getQueryCache().findAll({
    predicate: ({ queryKey, state }) =>
      paths.includes(pathOf(queryKey)) && state.data !== undefined,
  });

const rowsOf = <Item>(list: List<Item>): Item[] =>
  'pages' in list ? list.pages.flatMap((page) => page.items) : list.items;

function listWithout(list: List<Row>, id: string): List<Row> {
  const shorten = (page: Page<Row>): Page<Row> => ({ ...page, items: without(page.items, id) });
  return 'pages' in list ? { ...list, pages: list.pages.map(shorten) } : shorten(list);
}

/** A record's row in whichever of its lists was read last, and when that was. */
export function newestRow(
  queryClient: QueryClient,
  path: string,
  id: string,
): { row: Row; readAt: number } | undefined {
  const listing = LISTINGS[path];
  const lists = repliesTo(queryClient, listing?.wholeIn ?? listing?.lists ?? [path]);
  for (const { state } of lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const row = rowsOf(state.data as List<Row>).find((each) => each.id === id);
    if (row) return { row, readAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Takes the record that is read under this key out of its lists, and off Home. */
export function removeFromLists(queryClient: QueryClient, recordKey: QueryKey): void {
  const [, path = '', id = ''] = /^(.*)\/([^/]+)$/.exec(pathOf(recordKey)) ?? [];
  const { lists, leaveHome } = LISTINGS[path] ?? {};

  /** The rest of the reply is no fresher for this, and is refetched when it is next shown. */
  function correct({ queryKey, state }: Query, data: unknown): void {
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }

  for (const query of repliesTo(queryClient, lists))
    correct(query, listWithout(query.state.data as List<Row>, id));
  if (!leaveHome) return;
  for (const query of repliesTo(queryClient, ['/home'])) {
    const home = query.state.data as Home;
    correct(query, { ...home, ...leaveHome(home, id) });
  }
}
