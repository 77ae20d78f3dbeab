import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumSummary } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  spacing,
  type ColorName,
} from '../../constants/theme';
import type { TextVariant } from '../../constants/typography';

type BenefitValue = number | boolean;

type Props = { summary: PremiumSummary };

export default function BenefitTable({ summary }: Props) {
  const { t } = useTranslation();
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
    <Card isPadded={false} style={styles.table}>
      <View style={styles.row}>
        <AppText role="heading" variant="section" style={styles.benefit}>
          {t('premium.benefits.title')}
        </AppText>
        <View aria-hidden style={styles.cell}>
          <AppText
            weight="semiBold"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('premium.benefits.free')}
          </AppText>
        </View>
        <View aria-hidden style={[styles.cell, styles.premiumCell]}>
          <AppText
            weight="bold"
            color="primary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('premium.benefits.premium')}
          </AppText>
        </View>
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
          style={[styles.row, styles.dividedRow]}
        >
          <AppText style={styles.benefit}>
            {t(`premium.benefits.${name}`)}
          </AppText>
          <View style={styles.cell}>
            {renderValue(free, 'textMuted', 'body')}
          </View>
          <View style={[styles.cell, styles.premiumCell]}>
            {renderValue(premium, 'primary', 'header')}
          </View>
        </View>
      ))}
    </Card>
  );
}

function renderValue(
  value: BenefitValue,
  color: ColorName,
  variant: TextVariant,
) {
  return typeof value === 'number' ? (
    <AppText variant={variant} color={color}>
      {value}
    </AppText>
  ) : (
    <Icon icon={value ? Check : Minus} color={color} strokeWidth={2.4} />
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', minHeight: 42 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.borderCard },
  benefit: {
    flex: 1,
    alignSelf: 'center',
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
  },
  cell: { alignItems: 'center', justifyContent: 'center', width: 62 },
  premiumCell: { width: 92, backgroundColor: colors.primaryTint },
});
