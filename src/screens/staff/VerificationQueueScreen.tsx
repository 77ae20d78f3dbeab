import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { VerificationQueueItem } from '../../api/schema.generated';
import { useListSubmissionsInfiniteQuery } from '../../api/staffVerificationsApi';
import QueueRow from './QueueRow';
import QueueScreen from './QueueScreen';

const appearanceByKind = {
  first: { icon: IdCard, tone: 'primary' },
  repeated: { icon: RefreshCw, tone: 'primary' },
  openedByColleague: { icon: Eye, tone: 'info' },
} as const;

function getItemKind(item: VerificationQueueItem) {
  if (item.isOpenedByColleague) {
    return 'openedByColleague';
  }
  return item.isReverification ? 'repeated' : 'first';
}

export default function VerificationQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSubmissionsInfiniteQuery();

  return (
    <QueueScreen<VerificationQueueItem>
      title={t('common.tabs.verifications')}
      emptyTitle={t('staff.verifications.emptyTitle')}
      emptyMessage={t('staff.verifications.emptyMessage')}
      query={query}
      getArrivalTime={item => item.submittedAt}
      renderItem={({ item }) => (
        <QueueRow
          {...appearanceByKind[getItemKind(item)]}
          name={item.displayName}
          description={t(`staff.verifications.${getItemKind(item)}`)}
          arrivalTime={item.submittedAt}
          onPress={() =>
            navigation.navigate('VerificationReview', { submissionId: item.id })
          }
        />
      )}
    />
  );
}
