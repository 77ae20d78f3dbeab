import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

type Props = { heights: number[] };

/** One full-width block for each card of the loading screen. */
export default function BlocksSkeleton({ heights }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.blocks}
    >
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.section} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
});
