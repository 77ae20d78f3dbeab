import type { ReactNode } from 'react';
import type { ProfileResponse } from '../../api/schema.generated';
import QueryView, { type QueryResult } from '../shared/QueryView';
import ProfileSkeleton from './ProfileSkeleton';
import ProfileStatusScreen from './ProfileStatusScreen';

type Props = {
  query: QueryResult<ProfileResponse>;
  children(profile: ProfileResponse): ReactNode;
};

/** A QueryView that frames its error states. The skeleton and `children` are whole screens. */
export default function ProfileQueryView({ query, children }: Props) {
  const { currentData, error, isFetching } = query;
  const hasFailed =
    currentData === undefined && error !== undefined && !isFetching;
  const view = (
    <QueryView query={query} skeleton={<ProfileSkeleton />}>
      {children}
    </QueryView>
  );

  return hasFailed ? <ProfileStatusScreen>{view}</ProfileStatusScreen> : view;
}
