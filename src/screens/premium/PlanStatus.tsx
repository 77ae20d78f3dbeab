import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Skeleton from '../../components/Skeleton';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMe } from '../../hooks/useMe';
import type { BillingPlanQuery } from './useBillingPlan';

type Props = { planQuery: BillingPlanQuery };

/** The expiry date of an active subscription, or else the price. */
export default function PlanStatus({ planQuery: { plan, isLoading } }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { isPremium, premiumUntil } = useMe().user;

  if (isPremium && premiumUntil !== null) {
    return (
      <View style={styles.activePill}>
        <Icon icon={BadgeCheck} color="primaryDark" />
        <AppText variant="label" color="primaryDark" style={styles.activeLabel}>
          {t('premium.activeUntil', { date: formatDate(premiumUntil) })}
        </AppText>
      </View>
    );
  }
  if (isLoading) {
    return <Skeleton width={160} height={48} color="surfaceOnPrimary" />;
  }
  if (plan === null) {
    return null;
  }
  return (
    <View accessible style={styles.price}>
      <AppText
        variant="display"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {plan.localizedPrice}
      </AppText>
      <AppText variant="section" weight="regular" color="onPrimary">
        {t(`premium.period.${plan.period}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  activePill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.goldOnPrimary,
  },
  activeLabel: { flexShrink: 1 },
});
