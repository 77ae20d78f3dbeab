import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SectionHeading from '../../components/SectionHeading';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../constants/theme';
import type { Period } from './periods';

type Props = { period: Period; trailing?: ReactNode };

export default function PeriodHeading({ period, trailing }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <SectionHeading title={t(`notifications.periods.${period}`)} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    // Keeps the list still when a trailing button is removed.
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingStart: spacing.xs,
  },
});
