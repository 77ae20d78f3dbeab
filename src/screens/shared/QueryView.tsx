import type { ReactNode } from 'react';
import {
  getErrorMessage,
  isTransportError,
  type QueryError,
} from '../../api/errors';
import ErrorView from '../../components/ErrorView';
import OfflineView from '../../components/OfflineView';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';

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

/** Renders the loading, offline and error states of `query`. Cached data outlasts a failed refetch. */
export default function QueryView<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton,
  children,
}: Props<Data>) {
  useRefetchOnReconnect(refetch);

  if (currentData !== undefined) {
    return children(currentData);
  }
  if (error === undefined || isFetching) {
    return skeleton;
  }
  if (isTransportError(error) && error.kind === 'network') {
    return <OfflineView onRetry={refetch} />;
  }
  return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
}
