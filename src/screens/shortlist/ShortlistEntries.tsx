import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  signedUrlRefreshOptions,
  useListShortlistInfiniteQuery,
} from '../../api/profilesApi';
import type { ShortlistEntryResponse } from '../../api/schema.generated';
import emptyIllustration from '../../assets/images/illustrations/empty-shortlist.webp';
import AppText from '../../components/AppText';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import type { VisibleProfileCard } from '../../utils/profileCards';
import SendInterestSheet from '../interests/SendInterestSheet';
import PagedList from '../shared/PagedList';
import ProfileRowCardsSkeleton from '../shared/ProfileRowCardsSkeleton';
import ShortlistCard from './ShortlistCard';
import { useShortlistWrites } from './useShortlistWrites';

type SheetState = { card: VisibleProfileCard; isOpen: boolean };

export default function ShortlistEntries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actorQuery, profile, role } = useActor();
  const query = useListShortlistInfiniteQuery(
    actorQuery,
    signedUrlRefreshOptions,
  );
  const waitingWrites = useShortlistWrites().filter(
    write => write.status === 'waiting',
  );
  const isWaiting = useIsWriteDelayed(waitingWrites[0]);
  const [sheet, setSheet] = useState<SheetState>();
  const values = { name: profile.displayName };

  const renderEntry = useCallback<ListRenderItem<ShortlistEntryResponse>>(
    ({ item }) => (
      <ShortlistCard
        entry={item}
        onSendInterest={() => setSheet({ card: item.card, isOpen: true })}
      />
    ),
    [],
  );

  const header = (
    <AppText
      variant="secondary"
      color={isWaiting ? 'warning' : 'textMuted'}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.note}
    >
      {isWaiting
        ? t('shortlist.waitingChanges', { count: waitingWrites.length })
        : t(`shortlist.privacyNote.${role}`, values)}
    </AppText>
  );

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderEntry}
        skeleton={<ProfileRowCardsSkeleton header={header} />}
        ListHeaderComponent={header}
        emptyState={{
          illustration: emptyIllustration,
          title: t('shortlist.empty.title'),
          message: t(`shortlist.empty.message.${role}`, values),
          action: {
            label: t('shortlist.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          },
        }}
      />
      {sheet && (
        <SendInterestSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
});
