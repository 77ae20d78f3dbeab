import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { SHORTLIST_PHOTO_SIZE } from './ShortlistCard';

const CARD_COUNT = 5;

export default function ShortlistSkeleton() {
  return (
    <LoadingView style={styles.list}>
      <Skeleton width="75%" height={11} style={styles.note} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton
              width={SHORTLIST_PHOTO_SIZE}
              height={SHORTLIST_PHOTO_SIZE}
              radius={radii.card}
            />
            <View style={styles.lines}>
              <Skeleton width="40%" height={14} color="skeletonStrong" />
              <Skeleton width="80%" height={11} />
              <Skeleton width={120} height={26} />
            </View>
          </View>
          <View style={styles.row}>
            <Skeleton width="30%" height={11} />
            <Skeleton width={146} height={44} radius={radii.control} />
          </View>
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  note: { marginVertical: spacing.xs },
  card: { gap: 20, padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
