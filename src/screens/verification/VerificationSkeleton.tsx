import { StyleSheet, View } from 'react-native';
import Arch from '../../components/Arch';
import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonRows from '../../components/SkeletonRows';
import { colors, radii, spacing } from '../../constants/theme';

export default function VerificationSkeleton() {
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Arch
          width={152}
          height={188}
          fill={colors.skeleton}
          style={styles.arch}
        />
        <Skeleton width="65%" height={24} color="skeletonStrong" />
        <Skeleton width="85%" height={12} />
        <Skeleton width="70%" height={12} />
      </View>
      <Card isPadded={false}>
        <SkeletonRows rowCount={3} avatarSize={38} />
      </Card>
      <Skeleton width="100%" height={60} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
  },
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  arch: { marginBottom: spacing.lg },
});
