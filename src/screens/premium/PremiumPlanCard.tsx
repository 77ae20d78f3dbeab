import { Image } from 'expo-image';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import lanternImage from '../../assets/images/illustrations/lantern.webp';
import crownImage from '../../assets/images/illustrations/premium-crown.webp';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import LatticeBackground from '../../components/LatticeBackground';
import RichText from '../../components/RichText';
import Skeleton from '../../components/Skeleton';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { BillingPlanQuery } from './useBillingPlan';

const LANTERN_LAYOUTS = [
  { start: 0, width: '25%' },
  { start: '18%', width: '14.5%' },
  { end: '18%', width: '14.5%' },
  { end: 0, width: '25%' },
] as const;

const MAX_CROWN_HEIGHT = 74;
const CROWN_TO_WINDOW_HEIGHT_RATIO = 0.09;

type Props = { activeUntil: string | null; planQuery: BillingPlanQuery };

export default function PremiumPlanCard({
  activeUntil,
  planQuery: { plan, isLoading },
}: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const crownHeight = Math.min(
    MAX_CROWN_HEIGHT,
    useWindowDimensions().height * CROWN_TO_WINDOW_HEIGHT_RATIO,
  );

  function renderStatus() {
    if (activeUntil !== null) {
      return (
        <View style={styles.activePill}>
          <Icon icon={BadgeCheck} color="primaryDark" />
          <AppText
            variant="label"
            color="primaryDark"
            style={styles.activeLabel}
          >
            {t('premium.activeUntil', { date: formatDate(activeUntil) })}
          </AppText>
        </View>
      );
    }
    if (plan === null) {
      return (
        isLoading && (
          <Skeleton width={160} height={48} color="surfaceOnPrimary" />
        )
      );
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

  return (
    <View style={styles.card}>
      <LatticeBackground />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {LANTERN_LAYOUTS.map((layout, index) => (
          <Image
            key={index}
            source={lanternImage}
            style={[styles.lantern, layout]}
          />
        ))}
      </View>
      <View style={styles.heading}>
        <View aria-hidden>
          <Image
            source={crownImage}
            style={[styles.crown, { height: crownHeight }]}
          />
        </View>
        <RichText
          role="heading"
          i18nKey="premium.heading"
          variant="title"
          weight="semiBold"
          color="onPrimary"
          highlightColor="goldOnPrimary"
          highlightWeight="accent"
          isCentered
        />
        <AppText color="onPrimary" isCentered>
          {t('premium.tagline')}
        </AppText>
      </View>
      {renderStatus()}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.section,
    backgroundColor: colors.primary,
  },
  lantern: { position: 'absolute', top: 0, aspectRatio: 4 / 5 },
  heading: { alignItems: 'center', gap: 2 },
  crown: { aspectRatio: 6 / 5, marginBottom: spacing.sm },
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
