import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuardianActivityPage } from '../../api/schema.generated';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { spacing } from '../../constants/theme';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import EmptyRow from '../shared/EmptyRow';
import type { QueryResult } from '../shared/QueryView';
import RowsPlaceholder from '../shared/RowsPlaceholder';
import ActivityRow from './ActivityRow';

const RECENT_ACTIVITY_COUNT = 3;

type Props = {
  query: QueryResult<{ pages: GuardianActivityPage[] }>;
  onOpenLog: () => void;
};

export default function RecentActivity({ query, onOpenLog }: Props) {
  const { t } = useTranslation();
  useRefetchOnReconnect(query.refetch);
  const activities = query.currentData?.pages[0]?.items ?? [];
  const recentActivities = activities.slice(0, RECENT_ACTIVITY_COUNT);

  function renderActivities() {
    if (query.currentData === undefined) {
      return <RowsPlaceholder query={query} rowCount={2} avatarSize={38} />;
    }
    if (activities.length === 0) {
      return (
        <EmptyRow
          icon={ScrollText}
          title={t('guardian.activity.emptyTitle')}
          message={t('guardian.activity.emptyMessage')}
        />
      );
    }
    return (
      <View style={styles.timeline}>
        {recentActivities.map(activity => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            isLast={activity === recentActivities.at(-1)}
          />
        ))}
      </View>
    );
  }

  return (
    <SettingsGroup title={t('guardian.activity.recentHeading')}>
      {renderActivities()}
      {activities.length > RECENT_ACTIVITY_COUNT && (
        <SettingsRow
          label={t('guardian.activity.seeAll')}
          onPress={onOpenLog}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  timeline: { padding: spacing.lg },
});
