import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListGuardianActivityInfiniteQuery } from '../../api/guardianLinksApi';
import guardianIllustration from '../../assets/images/illustrations/role-guardian.webp';
import Divider from '../../components/Divider';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import type { ScreenProps } from '../../navigation/types';
import PagedList from '../shared/PagedList';
import ActivityRow from './ActivityRow';

export default function GuardianActivityScreen({
  navigation,
}: ScreenProps<'GuardianActivity'>) {
  const { t } = useTranslation();
  const activityQuery = useListGuardianActivityInfiniteQuery();

  return (
    <Screen
      gutter="none"
      header={
        <Header
          title={t('guardian.activity.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={activityQuery}
        skeleton={<SkeletonRows avatarSize={36} />}
        emptyState={{
          illustration: guardianIllustration,
          title: t('guardian.activity.emptyTitle'),
          message: t('guardian.activity.emptyMessage'),
        }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ActivityRow activity={item} style={styles.row} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
