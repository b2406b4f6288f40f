import type {InfiniteData} from '@tanstack/react-query';

export type Page<Item> = {items: Item[]; nextCursor: string | null};

/** Options of `useInfiniteQuery` that pass `nextCursor` on as `pageParam`. */
export const cursorOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) =>
    page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<{data: Page<Item>}>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const {data} = await fetchPage({cursor, limit: 200});
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
