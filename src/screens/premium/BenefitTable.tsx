import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumSummary } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import BenefitCell, { type BenefitValue } from './BenefitCell';

type Props = { summary: PremiumSummary };

export default function BenefitTable({ summary }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const benefits = [
    {
      name: 'dailyInterests',
      free: summary.freeDailyInterestLimit,
      premium: summary.premiumDailyInterestLimit,
    },
    { name: 'readReceipts', free: false, premium: true },
    { name: 'chat', free: true, premium: true },
    { name: 'privacy', free: true, premium: true },
  ] as const;

  function describeValue(value: BenefitValue) {
    if (typeof value === 'number') {
      return value;
    }
    return t(`premium.benefits.${value ? 'included' : 'notIncluded'}`);
  }

  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <AppText role="heading" variant="section" style={styles.benefit}>
          {t('premium.benefits.title')}
        </AppText>
        {!isLargeText && (
          <>
            <BenefitCell plan="free" />
            <BenefitCell plan="premium" />
          </>
        )}
      </View>
      {benefits.map(({ name, free, premium }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('premium.benefits.summary', {
            benefit: t(`premium.benefits.${name}`),
            free: describeValue(free),
            premium: describeValue(premium),
          })}
          style={[!isLargeText && styles.row, styles.dividedRow]}
        >
          <AppText
            weight={isLargeText ? 'semiBold' : 'regular'}
            style={isLargeText ? styles.fullWidthBenefit : styles.benefit}
          >
            {t(`premium.benefits.${name}`)}
          </AppText>
          <BenefitCell plan="free" value={free} />
          <BenefitCell plan="premium" value={premium} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 48 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.borderCard },
  benefit: {
    flex: 1,
    alignSelf: 'center',
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
  },
  fullWidthBenefit: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
