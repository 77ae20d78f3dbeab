import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InterestResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import StatusPill from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import ProfileRow from '../shared/ProfileRow';
import InterestNote from './InterestNote';
import { interestRowStyles } from './interestRowStyles';
import InterestWriteStatus from './InterestWriteStatus';
import ResolveInterestButton from './ResolveInterestButton';
import { useQueuedResolution } from './useInterestWrites';

type Props = { interest: InterestResponse };

export default function SentInterestRow({ interest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const write = useQueuedResolution(interest.id);
  const card = interest.otherProfile;
  const isPending = interest.status === 'pending';

  function getSenderText() {
    const time = formatRelativeTime(interest.createdAt);
    const guardianName = interest.sentByGuardianName;
    if (guardianName !== null) {
      return t('interests.sentAgoByName', { guardianName, time });
    }
    return interest.isSentByGuardian
      ? t('interests.sentAgoByGuardian', { time })
      : t('interests.sentAgo', { time });
  }

  const statusPill = (
    <StatusPill
      label={t(`interests.status.${interest.status}`)}
      tone={isPending ? 'warning' : 'neutral'}
    />
  );

  return (
    <Card style={interestRowStyles.card}>
      <ProfileRow
        card={card}
        trailing={!isPending && statusPill}
        style={interestRowStyles.member}
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
      >
        <AppText variant="caption" color="textMuted">
          {getSenderText()}
        </AppText>
      </ProfileRow>
      {isPending && <InterestNote note={interest.note} />}
      {write && <InterestWriteStatus write={write} />}
      {isPending && !write && (
        <View style={styles.footer}>
          {statusPill}
          {interest.readAt !== null && (
            <StatusPill
              icon={CheckCheck}
              label={t('interests.seen')}
              tone="info"
            />
          )}
          <ResolveInterestButton
            key={interest.id}
            action="withdraw"
            variant="neutral"
            size="compact"
            card={card}
            interestId={interest.id}
            style={styles.withdrawButton}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  withdrawButton: { marginStart: 'auto' },
});
