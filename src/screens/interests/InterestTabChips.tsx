import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { interestsApi } from '../../api/interestsApi';
import TabChip from '../../components/TabChip';
import { spacing } from '../../constants/theme';
import { useActorQuery } from '../../hooks/useActor';

const TABS = [
  { routeName: 'Received', category: 'received' },
  { routeName: 'Sent', category: 'sent' },
  { routeName: 'Accepted', category: 'accepted' },
] as const;

export default function InterestTabChips({
  navigation,
  state,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const actorQuery = useActorQuery();
  // Each list carries all three counts. `data` is that of the previous tab until the new one loads.
  const { data } = interestsApi.endpoints.listInterests.useInfiniteQueryState({
    ...actorQuery,
    category: TABS[state.index]?.category ?? 'received',
  });

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {TABS.map(({ routeName, category }, index) => (
        <TabChip
          key={category}
          label={t(`interests.categories.${category}`)}
          count={data?.pages[0]?.counts[category]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
