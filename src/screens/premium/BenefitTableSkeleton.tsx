import { StyleSheet, View } from 'react-native';
import LoadingView from '../../components/LoadingView';
import { rowStyles } from '../../components/rowStyles';
import SettingsGroup from '../../components/SettingsGroup';
import Skeleton from '../../components/Skeleton';

const LABEL_WIDTHS = ['45%', '60%', '85%', '70%', '90%'] as const;

export default function BenefitTableSkeleton() {
  return (
    <LoadingView>
      <SettingsGroup>
        {LABEL_WIDTHS.map(width => (
          <View key={width} style={[rowStyles.row, styles.row]}>
            <View style={styles.label}>
              <Skeleton width={width} height={12} />
            </View>
            <Skeleton width={32} height={12} />
            <Skeleton width={56} height={12} color="primaryTintBorder" />
          </View>
        ))}
      </SettingsGroup>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 47 },
  label: { flex: 1 },
});
