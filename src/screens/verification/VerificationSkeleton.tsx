import { StyleSheet } from 'react-native';
import Arch from '../../components/Arch';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { colors, radii, spacing } from '../../constants/theme';

export default function VerificationSkeleton() {
  return (
    <LoadingView style={styles.container}>
      <Arch width={170} height={210} fill={colors.skeleton} />
      <Skeleton width="70%" height={26} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="100%" height={130} radius={radii.section} />
      <Skeleton width="100%" height={60} radius={radii.card} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
    paddingTop: spacing.lg,
  },
});
