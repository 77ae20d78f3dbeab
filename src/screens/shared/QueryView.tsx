import type { ReactNode } from 'react';
import type { QueryError } from '../../api/errors';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import QueryFallback from './QueryFallback';

export type QueryResult<Data> = {
  currentData?: Data;
  error?: QueryError;
  isFetching: boolean;
  refetch(): PromiseLike<unknown>;
};

type Props<Data> = {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders the data of `query`, even after a failed refetch, or else its fallback. */
export default function QueryView<Data>({
  query,
  skeleton,
  children,
}: Props<Data>) {
  useRefetchOnReconnect(query.refetch);

  return query.currentData === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.currentData)
  );
}
