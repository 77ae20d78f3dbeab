import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const appearanceByPlan = {
  free: { color: 'textMuted', nameWeight: 'semiBold', numberVariant: 'body' },
  premium: { color: 'primary', nameWeight: 'bold', numberVariant: 'header' },
} as const;

export type BenefitValue = number | boolean;

type Props = {
  plan: keyof typeof appearanceByPlan;
  /** Omitted in the header row. */
  value?: BenefitValue;
};

/** With large text the table has no columns, so each cell names its plan. */
export default function BenefitCell({ plan, value }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { color, nameWeight, numberVariant } = appearanceByPlan[plan];

  return (
    <View
      aria-hidden
      style={[styles.cell, styles[plan], isLargeText && styles.fullWidthCell]}
    >
      {(isLargeText || value === undefined) && (
        <AppText weight={nameWeight} color={color}>
          {t(`premium.benefits.${plan}`)}
        </AppText>
      )}
      {typeof value === 'number' && (
        <AppText variant={numberVariant} color={color}>
          {value}
        </AppText>
      )}
      {typeof value === 'boolean' && (
        <Icon icon={value ? Check : Minus} color={color} strokeWidth={2.4} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  free: { width: 62 },
  premium: { width: 92, backgroundColor: colors.primaryTint },
  fullWidthCell: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
