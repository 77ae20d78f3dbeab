import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { GuardianActivityPage } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import SkeletonRows from '../../components/SkeletonRows';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import EmptyRow from '../shared/EmptyRow';
import type { QueryResult } from '../shared/QueryView';
import ActivityRow from './ActivityRow';

const RECENT_ACTIVITY_COUNT = 3;

type Props = {
  query: QueryResult<{ pages: GuardianActivityPage[] }>;
  onOpenLog: () => void;
};

export default function RecentActivity({ query, onOpenLog }: Props) {
  const { t } = useTranslation();
  useRefetchOnReconnect(query.refetch);
  const activities = query.currentData?.pages[0]?.items;
  const error = query.isFetching ? undefined : query.error;

  function renderLastRow() {
    if (activities === undefined) {
      return error ? (
        <Banner
          tone="warning"
          isFullBleed
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      ) : (
        <SkeletonRows rowCount={2} avatarSize={36} />
      );
    }
    return activities.length === 0 ? (
      <EmptyRow
        icon={ScrollText}
        title={t('guardian.activity.emptyTitle')}
        message={t('guardian.activity.emptyMessage')}
      />
    ) : (
      <SettingsRow label={t('guardian.activity.seeAll')} onPress={onOpenLog} />
    );
  }

  return (
    <SettingsGroup title={t('guardian.activity.recentHeading')}>
      {activities?.slice(0, RECENT_ACTIVITY_COUNT).map(activity => (
        <ActivityRow key={activity.id} activity={activity} />
      ))}
      {renderLastRow()}
    </SettingsGroup>
  );
}
