import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import SkeletonRows from '../../components/SkeletonRows';
import type { QueryResult } from './QueryView';

type Props = ComponentProps<typeof SkeletonRows> & {
  query: QueryResult<unknown>;
};

/** The loading or error state of a list inside a SettingsGroup. */
export default function RowsPlaceholder({ query, ...skeletonProps }: Props) {
  const { t } = useTranslation();

  if (query.error === undefined || query.isFetching) {
    return <SkeletonRows {...skeletonProps} />;
  }
  return (
    <Banner
      tone="warning"
      isFullBleed
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
