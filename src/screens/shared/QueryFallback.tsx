import type { ReactNode } from 'react';
import { getErrorMessage, isTransportError } from '../../api/errors';
import ErrorView from '../../components/ErrorView';
import OfflineView from '../../components/OfflineView';
import type { QueryResult } from './QueryView';

type Props = { query: QueryResult<unknown>; skeleton: ReactNode };

/** The loading, offline or error state of a `query` without data. */
export default function QueryFallback({ query, skeleton }: Props) {
  const { error, isFetching, refetch } = query;

  if (error === undefined || isFetching) {
    return skeleton;
  }
  if (isTransportError(error) && error.kind === 'network') {
    return <OfflineView onRetry={refetch} />;
  }
  return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
}
