import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import lanternImage from '../../assets/images/illustrations/lantern.webp';
import crownImage from '../../assets/images/illustrations/premium-crown.webp';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import RichText from '../../components/RichText';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import PlanStatus from './PlanStatus';
import type { BillingPlanQuery } from './useBillingPlan';

const LANTERN_LAYOUTS = [
  { start: 0, width: '25%' },
  { start: '18%', width: '14.5%' },
  { end: '18%', width: '14.5%' },
  { end: 0, width: '25%' },
] as const;

const CARD_TO_WINDOW_HEIGHT_RATIO = 0.3;
const CROWN_TO_CARD_HEIGHT_RATIO = 0.29;

type Props = { planQuery: BillingPlanQuery };

export default function PremiumPlanCard({ planQuery }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const minHeight = useWindowDimensions().height * CARD_TO_WINDOW_HEIGHT_RATIO;
  const crownHeight = minHeight * CROWN_TO_CARD_HEIGHT_RATIO;

  return (
    <View style={[styles.card, { minHeight }]}>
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
        {!isLargeText && (
          <AppText color="onPrimary" isCentered>
            {t('premium.tagline')}
          </AppText>
        )}
      </View>
      <PlanStatus planQuery={planQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 20,
    borderRadius: radii.section,
    backgroundColor: colors.primary,
  },
  lantern: { position: 'absolute', top: 0, aspectRatio: 4 / 5 },
  heading: { alignItems: 'center', gap: 2 },
  crown: { aspectRatio: 6 / 5, marginBottom: spacing.sm },
});
