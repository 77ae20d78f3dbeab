import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListBlocksInfiniteQuery } from '../../api/blocksApi';
import emptyIllustration from '../../assets/images/illustrations/locked-profile.webp';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import PagedList from '../shared/PagedList';
import BlockedMemberCard from './BlockedMemberCard';
import BlockedMembersSkeleton from './BlockedMembersSkeleton';

export default function BlockedMembersScreen({
  navigation,
}: ScreenProps<'BlockedMembers'>) {
  const { t } = useTranslation();
  const query = useListBlocksInfiniteQuery();

  return (
    <Screen
      gutter="none"
      header={
        <Header
          title={t('privacy.blockedMembers.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<BlockedMembersSkeleton />}
        emptyState={{
          illustration: emptyIllustration,
          title: t('privacy.blockedMembers.emptyTitle'),
          message: t('privacy.blockedMembers.emptyMessage'),
        }}
        ListHeaderComponent={
          <AppText color="textMuted" style={styles.introduction}>
            {t('privacy.blockedMembers.introduction')}
          </AppText>
        }
        // The key keeps a recycled cell from showing one member's dialog for another.
        renderItem={({ item }) => (
          <BlockedMemberCard key={item.id} member={item} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.xs, paddingBottom: spacing.lg },
});
