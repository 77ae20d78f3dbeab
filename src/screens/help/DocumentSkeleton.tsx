import { StyleSheet, View } from 'react-native';
import LoadingView from '../../components/LoadingView';
import { rowStyles } from '../../components/rowStyles';
import SettingsGroup from '../../components/SettingsGroup';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const HEADING_WIDTHS = ['45%', '60%', '55%', '70%', '50%', '65%'] as const;

type Props = { isCollapsed: boolean };

export default function DocumentSkeleton({ isCollapsed }: Props) {
  return (
    <LoadingView style={styles.container}>
      <Skeleton radius={radii.section} style={styles.cover}>
        <Skeleton width={44} height={44} color="surface" />
        <Skeleton width="60%" height={24} color="skeletonStrong" />
        <Skeleton width="80%" height={14} color="skeletonStrong" />
      </Skeleton>
      {isCollapsed ? (
        <SettingsGroup>
          {HEADING_WIDTHS.map(width => (
            <View key={width} style={rowStyles.row}>
              <Skeleton width={width} height={14} />
            </View>
          ))}
        </SettingsGroup>
      ) : (
        HEADING_WIDTHS.map(width => (
          <View key={width} style={styles.section}>
            <Skeleton width={width} height={18} color="skeletonStrong" />
            <Skeleton height={12} />
            <Skeleton width="70%" height={12} />
          </View>
        ))
      )}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  cover: { gap: spacing.lg, padding: 20 },
  section: { gap: spacing.md, paddingHorizontal: spacing.xs },
});
