import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { ROW_PHOTO_SIZE } from './ProfileRowCard';

const CARD_COUNT = 5;

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton
          width={ROW_PHOTO_SIZE}
          height={ROW_PHOTO_SIZE}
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
  );
}

type Props = { header?: ReactNode };

export default function ProfileRowCardsSkeleton({ header }: Props) {
  return (
    <View style={styles.list}>
      {header}
      <LoadingView>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <CardSkeleton key={index} />
        ))}
      </LoadingView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  card: { gap: 21, marginBottom: spacing.md, padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
