import { StyleSheet, View } from 'react-native';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const HEADING_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

export default function DocumentSkeleton() {
  return (
    <LoadingView style={styles.container}>
      <Skeleton height={172} radius={radii.section} />
      {HEADING_WIDTHS.map(width => (
        <View key={width} style={styles.section}>
          <Skeleton width={width} height={18} color="skeletonStrong" />
          <Skeleton height={12} />
          <Skeleton height={12} />
          <Skeleton width="70%" height={12} />
        </View>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.xs },
});
