import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import dailyLimitImage from '../../assets/images/illustrations/daily-limit.webp';
import emptyInterestsImage from '../../assets/images/illustrations/empty-interests.webp';
import interestSentImage from '../../assets/images/illustrations/interest-sent.webp';
import offlineImage from '../../assets/images/illustrations/offline.webp';
import AppText from '../../components/AppText';
import Illustration from '../../components/Illustration';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import InterestQuotaRow from './InterestQuotaRow';
import { useInterestWording } from './useInterestWording';
import type { SendOutcome } from './useSendInterest';

const illustrations = {
  sent: interestSentImage,
  waiting: offlineImage,
  crossed: emptyInterestsImage,
  limit: dailyLimitImage,
};

type Props = { outcome: SendOutcome; memberName: string };

export default function SendInterestOutcome({ outcome, memberName }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { interestQuota } = useActor();
  const { role, values } = useInterestWording(memberName);
  const title = t(`interests.sheet.${outcome}.title`);
  useAnnouncement(title);

  return (
    <>
      <Illustration source={illustrations[outcome]} maxHeight={200} />
      <View style={styles.text}>
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textMuted" isCentered>
          {t(`interests.sheet.${outcome}.${role}`, {
            ...values,
            count: interestQuota.dailyInterestLimit,
            time: formatTime(interestQuota.resetsAt),
          })}
        </AppText>
      </View>
      {outcome === 'sent' && <InterestQuotaRow hasBackground />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
