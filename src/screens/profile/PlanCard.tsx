import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import crownImage from '../../assets/images/illustrations/premium-crown.webp';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import QuotaBar from '../../components/QuotaBar';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';

/** A guardian sees the candidate's quota, but cannot purchase for them. */
export default function PlanCard() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { isGuardian, interestQuota, profile } = useActor();
  const plan = useMe().user.isPremium ? 'premium' : 'free';
  const { remainingInterestCount, dailyInterestLimit } = interestQuota;

  const card = (
    <View style={styles.card}>
      <LatticeBackground />
      <View style={isLargeText ? styles.column : styles.row}>
        <View aria-hidden>
          <Image
            source={crownImage}
            contentFit="contain"
            style={styles.crown}
          />
        </View>
        <View style={!isLargeText && styles.text}>
          <AppText variant="section" color="onPrimary">
            {isGuardian
              ? t('profile.plan.guardianTitle', { name: profile.displayName })
              : t(`profile.plan.${plan}.title`)}
          </AppText>
          <AppText variant="secondary" color="onPrimary">
            {t('profile.plan.quota', {
              remaining: remainingInterestCount,
              count: dailyInterestLimit,
            })}
          </AppText>
        </View>
        {!isGuardian && (
          <StatusPill
            tone="surface"
            label={t(`profile.plan.${plan}.action`)}
            style={styles.action}
          />
        )}
      </View>
      <QuotaBar
        filledCount={remainingInterestCount}
        totalCount={dailyInterestLimit}
        isOnPrimary
        style={styles.quotaBar}
      />
    </View>
  );

  return isGuardian ? (
    card
  ) : (
    <Touchable onPress={() => navigation.navigate('Premium')}>{card}</Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.section,
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  crown: { width: 44, height: 40 },
  text: { flex: 1 },
  action: { minHeight: 32, paddingHorizontal: spacing.md },
  quotaBar: { width: '100%' },
});
