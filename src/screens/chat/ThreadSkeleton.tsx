import { StyleSheet, View } from 'react-native';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const BUBBLES = [
  { width: '56%', height: 54, isOutgoing: false },
  { width: '70%', height: 74, isOutgoing: true },
  { width: '44%', height: 54, isOutgoing: true },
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
      <View style={styles.composer}>
        <Skeleton height={48} style={styles.field} />
        <Skeleton width={48} height={48} color="bubbleOutgoing" />
      </View>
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
  composer: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  field: { flex: 1 },
});
