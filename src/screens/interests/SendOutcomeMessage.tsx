import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetMeQuery } from '../../api/meApi';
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

const illustrations = {
  sent: interestSentImage,
  waiting: offlineImage,
  crossed: emptyInterestsImage,
  limit: dailyLimitImage,
};

export type SendOutcome = keyof typeof illustrations;

type Props = { outcome: SendOutcome; memberName: string };

export default function SendOutcomeMessage({ outcome, memberName }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { actorQuery, interestQuota } = useActor();
  const { dailyInterestLimit, resetsAt } = interestQuota;
  const { role, values } = useInterestWording(memberName);
  const title = t(`interests.sheet.${outcome}.title`);
  const resetMessage = isEqual(resetsAt, startOfDay(resetsAt))
    ? t('interests.sheet.limit.resetsAtMidnight')
    : t('interests.sheet.limit.resetsAt', { time: formatTime(resetsAt) });
  useAnnouncement(title);
  // Refetches the quota, because the cached one can be from an earlier day.
  useGetMeQuery(actorQuery, { skip: outcome !== 'limit' });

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
            count: dailyInterestLimit,
          })}
          {outcome === 'limit' && `\n${resetMessage}`}
        </AppText>
      </View>
      {outcome === 'sent' && <InterestQuotaRow />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
