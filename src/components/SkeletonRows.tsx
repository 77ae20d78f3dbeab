import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import LoadingView from './LoadingView';
import { rowStyles } from './rowStyles';
import Skeleton from './Skeleton';

type Props = {
  rowCount?: number;
  avatarSize?: number;
  style?: StyleProp<ViewStyle>;
};

export default function SkeletonRows({
  rowCount = 6,
  avatarSize = 48,
  style,
}: Props) {
  return (
    <LoadingView style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton
              width={index % 2 === 0 ? '45%' : '35%'}
              height={14}
              color="skeletonStrong"
            />
            <Skeleton width={index % 2 === 0 ? '70%' : '85%'} height={11} />
          </View>
        </View>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  lines: { flex: 1, gap: 10 },
});
