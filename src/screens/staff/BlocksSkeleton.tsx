import { StyleSheet } from 'react-native';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

type Props = { heights: number[] };

/** One full-width block for each card of the loading screen. */
export default function BlocksSkeleton({ heights }: Props) {
  return (
    <LoadingView style={styles.blocks}>
      {heights.map((height, index) => (
        <Skeleton
          key={index}
          height={height}
          radius={radii.section}
          style={styles.block}
        >
          <Skeleton width="45%" height={16} color="skeletonStrong" />
          <Skeleton width="70%" height={12} color="skeletonStrong" />
        </Skeleton>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.lg },
  blocks: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
});
