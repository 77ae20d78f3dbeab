import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListGuardianActivityInfiniteQuery } from '../../api/guardianLinksApi';
import guardianIllustration from '../../assets/images/illustrations/role-guardian.webp';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import PagedList from '../shared/PagedList';
import ActivityRow from './ActivityRow';

export default function GuardianActivityScreen({
  navigation,
}: ScreenProps<'GuardianActivity'>) {
  const { t } = useTranslation();
  const activityQuery = useListGuardianActivityInfiniteQuery();
  const lastActivity = activityQuery.currentData?.pages.at(-1)?.items.at(-1);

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
        skeleton={<SkeletonRows avatarSize={38} />}
        emptyState={{
          illustration: guardianIllustration,
          title: t('guardian.activity.emptyTitle'),
          message: t('guardian.activity.emptyMessage'),
        }}
        ListHeaderComponent={
          <AppText
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.introduction}
          >
            {t('guardian.activity.introduction')}
          </AppText>
        }
        renderItem={({ item }) => (
          <ActivityRow activity={item} isLast={item === lastActivity} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: spacing.xs, marginBottom: 20 },
});
