import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

type Props = { cardCount: number; avatarSize: number };

export default function CardsSkeleton({ cardCount, avatarSize }: Props) {
  return (
    <LoadingView style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={styles.summary}>
            <Skeleton
              width={avatarSize}
              height={avatarSize}
              radius={radii.card}
            />
            <View style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="85%" height={12} />
            </View>
          </View>
          <Skeleton height={56} radius={radii.control} />
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
