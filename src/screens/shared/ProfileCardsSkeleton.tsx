import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import PhotoSkeleton from './PhotoSkeleton';
import { useCardPhotoStyle } from './ProfileCardPhoto';

type Props = { header?: ReactNode; photoAspectRatio?: number };

export default function ProfileCardsSkeleton({
  header,
  photoAspectRatio,
}: Props) {
  const photoStyle = useCardPhotoStyle(photoAspectRatio);
  const card = (
    <Card isPadded={false}>
      <PhotoSkeleton style={photoStyle}>
        <View style={styles.badges}>
          <View style={styles.topBadges}>
            <Skeleton width={82} height={26} color="surface" />
            <Skeleton width={38} height={38} color="surface" />
          </View>
          <Skeleton width={132} height={29} color="skeletonStrong" />
        </View>
      </PhotoSkeleton>
      <View style={styles.body}>
        <Skeleton width="36%" height={15} color="skeletonStrong" />
        <Skeleton width="64%" height={11} />
        <View style={styles.tags}>
          <Skeleton width="27%" height={29} />
          <Skeleton width="40%" height={29} />
          <Skeleton width="21%" height={29} />
        </View>
      </View>
    </Card>
  );

  return (
    <View style={styles.container}>
      {header}
      <LoadingView style={styles.cards}>
        {card}
        {card}
      </LoadingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  cards: { gap: 14 },
  badges: {
    position: 'absolute',
    inset: spacing.md,
    justifyContent: 'space-between',
  },
  topBadges: { flexDirection: 'row', justifyContent: 'space-between' },
  body: { gap: 10, padding: 14 },
  tags: { flexDirection: 'row', gap: 6 },
});
