import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { MIN_TOUCH_TARGET_SIZE, radii, spacing } from '../../constants/theme';

const CARD_COUNT = 2;

export default function BlockedMembersSkeleton() {
  return (
    <LoadingView style={styles.list}>
      <View style={styles.introduction}>
        <Skeleton width="90%" height={12} />
        <Skeleton width="45%" height={12} />
      </View>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.member}>
            <Skeleton width={48} height={48} />
            <Skeleton width="45%" height={14} color="skeletonStrong" />
          </View>
          <Skeleton height={MIN_TOUCH_TARGET_SIZE} radius={radii.control} />
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: {
    gap: spacing.sm,
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
