import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLazyListMessagesQuery } from '../../api/chatQueriesApi';
import type { ChatResponse } from '../../api/schema.generated';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  shadows,
  spacing,
} from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useOutboxItems } from '../../hooks/useOutbox';
import EmptyThreadView from './EmptyThreadView';
import FailedMessageMenu from './FailedMessageMenu';
import MessageRow from './MessageRow';
import ThreadOpening from './ThreadOpening';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { useChatMembers } from './useChatMembers';
import { useMessageAnnouncement } from './useMessageAnnouncement';
import { useReadReceipt } from './useReadReceipt';
import { useThreadScroll } from './useThreadScroll';

type Props = { chat: ChatResponse };

export default function MessageList({ chat }: Props) {
  const { t } = useTranslation();
  const { actorQuery, profile } = useActor();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const [failedItemId, setFailedItemId] = useState<string>();
  const [fetchMessages, historyResult] = useLazyListMessagesQuery();
  const outboxItems = useOutboxItems('sendMessage');
  const rows = useMemo(
    () => buildThreadRows(chat, outboxItems, profile.userId),
    [chat, outboxItems, profile.userId],
  );
  const firstSequenceNumber = chat.messages[0]?.sequenceNumber ?? 1;
  const hasHistory = firstSequenceNumber > 1;
  const { handleResize, isNearEnd, listProps, scrollToEnd } =
    useThreadScroll(rows);
  useReadReceipt(chat);
  useMessageAnnouncement(rows, otherMember.name);

  function loadHistory() {
    if (hasHistory && !historyResult.isFetching) {
      fetchMessages({
        ...actorQuery,
        interestId: chat.interest.id,
        beforeSequenceNumber: firstSequenceNumber,
      });
    }
  }

  if (rows.length === 0) {
    return <EmptyThreadView chat={chat} />;
  }

  function renderRow({ item, index }: ListRenderItemInfo<ThreadRow>) {
    const sender = item.isOutgoing ? candidate : otherMember;
    return (
      <>
        {/* A list header would stay at the top while a short thread is aligned to the bottom. */}
        {index === 0 && !hasHistory && <ThreadOpening chat={chat} />}
        <MessageRow
          {...item}
          senderName={sender.name}
          senderGender={sender.context}
          isGuardian={isGuardian}
          onShowFailure={setFailedItemId}
        />
      </>
    );
  }

  const historyButton = (
    <Button
      label={t('chat.history.loadEarlier')}
      variant="text"
      isBusy={historyResult.isFetching}
      onPress={loadHistory}
    />
  );

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowKind}
        renderItem={renderRow}
        ListHeaderComponent={hasHistory ? historyButton : null}
        onStartReached={loadHistory}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {!isNearEnd && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.history.scrollToLatest')}
          variant="surface"
          size={MIN_TOUCH_TARGET_SIZE}
          onPress={scrollToEnd}
          style={styles.scrollButton}
        />
      )}
      <FailedMessageMenu
        item={outboxItems.find(item => item.id === failedItemId)}
        onClose={() => setFailedItemId(undefined)}
      />
    </View>
  );
}

function getRowId(row: ThreadRow): string {
  return row.id;
}

function getRowKind(row: ThreadRow): string {
  return row.kind;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  scrollButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
