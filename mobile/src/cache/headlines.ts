import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type { Home } from '@townbell/contract/home';
import type { Headline } from '@townbell/contract/news';

/** Changes an article's row on Home and in each list of news, which saves fetching them again. */
export function editHeadline(
  queryClient: QueryClient,
  id: string,
  change: Partial<Headline>,
): void {
  const edited = (rows: Headline[] = []): Headline[] =>
    rows.map((row) => (row.id === id ? { ...row, ...change } : row));

  /** The rest of the reply is no fresher for this. */
  function edit<Reply>(queryKey: string[], update: (reply: Reply) => Reply): void {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      if (data === undefined) continue;
      queryClient.setQueryData(query.queryKey, update(data as Reply), { updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    }
  }

  edit<Home>(['home', '/home'], (home) => ({
    ...home,
    news: edited(home.news),
    pinned: edited(home.pinned),
  }));
  edit<InfiniteData<Page<Headline>>>(['news', '/news'], (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: edited(page.items) })),
  }));
}
