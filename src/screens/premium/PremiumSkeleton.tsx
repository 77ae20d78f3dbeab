import { StyleSheet } from 'react-native';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

export default function PremiumSkeleton() {
  return (
    <LoadingView style={styles.column}>
      <Skeleton radius={radii.section} style={styles.planCard}>
        <Skeleton width={64} height={64} color="skeletonStrong" />
        <Skeleton width={210} height={24} color="skeletonStrong" />
        <Skeleton width={150} height={40} color="skeletonStrong" />
      </Skeleton>
      <Skeleton radius={radii.section} style={styles.table}>
        {(['35%', '90%', '100%', '80%', '95%'] as const).map(width => (
          <Skeleton
            key={width}
            width={width}
            height={14}
            color="skeletonStrong"
          />
        ))}
      </Skeleton>
      <Skeleton height={52} radius={radii.control} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: 96,
  },
  planCard: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  table: {
    flex: 1,
    justifyContent: 'space-around',
    paddingHorizontal: spacing.lg,
  },
});
