import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import PhotoSkeleton from '../shared/PhotoSkeleton';
import CoverScreen from './CoverScreen';

function SectionSkeleton() {
  return (
    <Card>
      <Skeleton width="38%" height={15} color="skeletonStrong" />
      <Skeleton height={11} />
      <Skeleton height={11} />
      <Skeleton width="62%" height={11} />
    </Card>
  );
}

export default function ProfileSkeleton() {
  const cover = (
    <LoadingView style={styles.cover}>
      <PhotoSkeleton style={styles.cover}>
        <View style={styles.caption}>
          <Skeleton width="48%" height={24} color="skeletonStrong" />
          <Skeleton width="34%" height={13} color="skeletonStrong" />
        </View>
      </PhotoSkeleton>
    </LoadingView>
  );

  return (
    <CoverScreen
      cover={cover}
      isCoverDark={false}
      footer={<Skeleton height={52} radius={radii.control} />}
    >
      <SectionSkeleton />
      <SectionSkeleton />
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  caption: {
    position: 'absolute',
    inset: spacing.lg,
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
});
