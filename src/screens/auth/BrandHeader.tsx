import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LogoMark from '../../components/LogoMark';
import Wordmark from '../../components/Wordmark';
import { spacing } from '../../constants/theme';

type Props = { isOnPrimary?: boolean; trailing?: ReactNode };

export default function BrandHeader({ isOnPrimary = false, trailing }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <LogoMark size={34} variant={isOnPrimary ? 'onPrimary' : 'brand'} />
        <Wordmark fontSize={23} color={isOnPrimary ? 'onPrimary' : 'primary'} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
