import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

type Props = { pageIndex: number; pageCount: number };

export default function PageDots({ pageIndex, pageCount }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('auth.welcome.position', {
        current: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.trackOnPrimary,
  },
  currentDot: { width: 24, backgroundColor: colors.onPrimary },
});
