import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import LoadingView from '../../components/LoadingView';
import Skeleton from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

const ROW_COUNT = 5;

export default function NotificationsSkeleton() {
  return (
    <LoadingView style={styles.list}>
      <Skeleton width={56} height={14} style={styles.heading} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width="75%" height={13} color="skeletonStrong" />
            <Skeleton width="30%" height={10} />
          </View>
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  heading: { marginTop: 15, marginBottom: 7 },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  lines: { flex: 1, gap: 10 },
});
