import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReportQueueItem } from '../../api/schema.generated';
import { useListReportsInfiniteQuery } from '../../api/staffReportsApi';
import QueueRow from './QueueRow';
import QueueScreen from './QueueScreen';
import { describeReason } from './reportReasons';

export default function ReportQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListReportsInfiniteQuery();

  function renderReport({ item }: { item: ReportQueueItem }) {
    const { icon, label } = describeReason(item.reason, t);
    return (
      <QueueRow
        icon={icon}
        tone={item.reason ? 'primary' : 'neutral'}
        name={item.targetName ?? t('staff.deletedMember')}
        description={label}
        arrivalTime={item.createdAt}
        onPress={() =>
          navigation.navigate('ReportReview', { reportId: item.id })
        }
      />
    );
  }

  return (
    <QueueScreen<ReportQueueItem>
      title={t('common.tabs.reports')}
      emptyTitle={t('staff.reports.emptyTitle')}
      emptyMessage={t('staff.reports.emptyMessage')}
      query={query}
      getArrivalTime={item => item.createdAt}
      renderItem={renderReport}
    />
  );
}
