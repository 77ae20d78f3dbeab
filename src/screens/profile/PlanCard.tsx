import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import crownImage from '../../assets/images/illustrations/premium-crown.webp';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import QuotaBar from '../../components/QuotaBar';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';

/** A guardian sees the candidate's quota, but cannot purchase for them. */
export default function PlanCard() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { isGuardian, interestQuota, profile } = useActor();
  const { isPremium } = useMe().user;
  const plan = isPremium ? 'premium' : 'free';
  const { remainingInterestCount, dailyInterestLimit } = interestQuota;

  const icon = isPremium ? (
    <View aria-hidden>
      <Image source={crownImage} style={styles.crown} />
    </View>
  ) : (
    <IconCircle icon={Send} tone="surface" size={42} />
  );

  const card = (
    <Card isTinted style={styles.card}>
      {!isLargeText && icon}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="section" style={styles.title}>
            {isGuardian
              ? t('profile.plan.guardianTitle', { name: profile.displayName })
              : t(`profile.plan.${plan}.title`)}
          </AppText>
          {!isGuardian && (
            <StatusPill
              tone={isPremium ? 'surface' : 'solid'}
              label={t(`profile.plan.${plan}.action`)}
            />
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('profile.plan.quota', {
            remaining: remainingInterestCount,
            count: dailyInterestLimit,
          })}
        </AppText>
        <QuotaBar
          filledCount={remainingInterestCount}
          totalCount={dailyInterestLimit}
          style={styles.quotaBar}
        />
      </View>
    </Card>
  );

  return isGuardian ? (
    card
  ) : (
    <Touchable onPress={() => navigation.navigate('Premium')}>{card}</Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  crown: { width: 42, height: 35 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  quotaBar: { width: '100%', height: 5, marginTop: 6, marginBottom: 2 },
});
