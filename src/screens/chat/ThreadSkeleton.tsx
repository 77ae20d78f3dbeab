import { StyleSheet } from 'react-native';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const BUBBLES = [
  { width: '72%', height: 74, isOutgoing: false },
  { width: '64%', height: 54, isOutgoing: true },
  { width: '48%', height: 54, isOutgoing: false },
  { width: '76%', height: 74, isOutgoing: true },
  { width: '60%', height: 54, isOutgoing: false },
] as const;

export default function ThreadSkeleton() {
  return (
    <LoadingView style={styles.thread}>
      {BUBBLES.map(({ isOutgoing, ...size }, index) => (
        <Skeleton
          key={index}
          {...size}
          radius={radii.card}
          color={isOutgoing ? 'bubbleOutgoing' : 'bubbleIncoming'}
          style={isOutgoing && styles.outgoing}
        />
      ))}
      <Skeleton height={48} color="surfaceMuted" style={styles.composer} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  outgoing: { alignSelf: 'flex-end' },
  composer: { marginTop: spacing.lg },
});
