import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const CARD_COUNT = 2;
const SHORTCUT_COUNT = 5;

export default function CandidateCardsSkeleton() {
  return (
    <LoadingView style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <CardSkeleton key={index} />
      ))}
    </LoadingView>
  );
}

function CardSkeleton() {
  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <Skeleton width={84} height={84} radius={radii.card} />
        <View style={styles.lines}>
          <Skeleton width="50%" height={16} color="skeletonStrong" />
          <Skeleton width="75%" height={11} />
          <Skeleton width="85%" height={26} />
        </View>
      </View>
      <Divider />
      <View style={styles.shortcuts}>
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <View key={index} style={styles.shortcut}>
            <Skeleton width={38} height={38} />
            <Skeleton width={42} height={9} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.md },
  shortcuts: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 9 },
});
