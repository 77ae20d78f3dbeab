import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Arch from '../../components/Arch';
import LogoMark from '../../components/LogoMark';
import Skeleton from '../../components/Skeleton';
import { colors } from '../../constants/theme';

const ARCH_WIDTH = 200;
/** Taller than any photo frame, which crops the arch's base. */
const ARCH_HEIGHT = 800;

type Props = PropsWithChildren<{ style: StyleProp<ViewStyle> }>;

export default function PhotoSkeleton({ style, children }: Props) {
  return (
    <Skeleton radius={0} style={[styles.frame, style]}>
      <Arch
        width={ARCH_WIDTH}
        height={ARCH_HEIGHT}
        fill={colors.backgroundGrouped}
        style={styles.arch}
      />
      <LogoMark size={72} variant="skeleton" />
      {children}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  arch: { position: 'absolute', top: '12%' },
});
