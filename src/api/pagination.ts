export type Cursor = string | null;

export type CursorPage<Item> = { items: Item[]; nextCursor: Cursor };

/** The `infiniteQueryOptions` of every list endpoint. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};
