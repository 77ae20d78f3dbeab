import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import { rowStyles } from '../../components/rowStyles';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

function CardSkeleton({ lineCount = 0 }: { lineCount?: number }) {
  return (
    <Card isPadded={false}>
      <View style={rowStyles.row}>
        <Skeleton width={44} height={44} />
        <View style={styles.heading}>
          <Skeleton width="45%" height={14} color="skeletonStrong" />
          <Skeleton width="75%" height={11} />
        </View>
        <Skeleton width={80} height={26} />
      </View>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton
          key={index}
          width={index % 2 === 0 ? '85%' : '60%'}
          height={12}
          style={styles.line}
        />
      ))}
    </Card>
  );
}

type Props = { layout: 'queue' | 'submission' | 'details' };

export default function StaffSkeleton({ layout }: Props) {
  return (
    <LoadingView style={styles.column}>
      {layout === 'queue' && (
        <>
          <Skeleton height={94} radius={radii.section} />
          {Array.from({ length: 7 }, (_, index) => (
            <CardSkeleton key={index} />
          ))}
        </>
      )}
      {layout === 'submission' && (
        <>
          <CardSkeleton lineCount={2} />
          <Skeleton radius={radii.card} style={styles.idImage} />
          <View style={styles.portraits}>
            <Skeleton radius={radii.card} style={styles.portrait} />
            <Skeleton radius={radii.card} style={styles.portrait} />
          </View>
        </>
      )}
      {layout === 'details' &&
        [2, 5, 4].map(lineCount => (
          <CardSkeleton key={lineCount} lineCount={lineCount} />
        ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  heading: { flex: 1, gap: 10 },
  line: { marginStart: spacing.lg, marginTop: spacing.xs, marginBottom: 20 },
  idImage: { aspectRatio: 10 / 7 },
  portraits: { flexDirection: 'row', gap: spacing.sm },
  portrait: { flex: 1, aspectRatio: 7 / 8 },
});
