import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useLazyListMessagesQuery } from '../../api/chatQueriesApi';
import type { ChatResponse } from '../../api/schema.generated';
import emptyIllustration from '../../assets/images/illustrations/empty-chats.webp';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StatusView from '../../components/StatusView';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  shadows,
  spacing,
} from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useOutboxItems } from '../../hooks/useOutbox';
import FailedMessageMenu from './FailedMessageMenu';
import MessageRow from './MessageRow';
import OpeningLine from './OpeningLine';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { useChatMembers } from './useChatMembers';
import { useMessageAnnouncement } from './useMessageAnnouncement';
import { useReadReceipt } from './useReadReceipt';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.4;

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
};

type Props = { chat: ChatResponse };

export default function MessageList({ chat }: Props) {
  const { t } = useTranslation();
  const { actorQuery, profile } = useActor();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [failedItemId, setFailedItemId] = useState<string>();
  const [fetchMessages, historyResult] = useLazyListMessagesQuery();
  const outboxItems = useOutboxItems('sendMessage');
  const rows = useMemo(
    () => buildThreadRows(chat, outboxItems, profile.userId),
    [chat, outboxItems, profile.userId],
  );
  const firstSequenceNumber = chat.messages[0]?.sequenceNumber ?? 1;
  const hasHistory = firstSequenceNumber > 1;
  const lastRow = rows.at(-1);
  const lastQueuedId = lastRow?.status === 'waiting' ? lastRow.id : undefined;
  useReadReceipt(chat);
  useMessageAnnouncement(rows, otherMember.name);

  useEffect(() => {
    if (lastQueuedId !== undefined) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [lastQueuedId]);

  function loadHistory() {
    if (hasHistory && !historyResult.isFetching) {
      fetchMessages({
        ...actorQuery,
        interestId: chat.interest.id,
        beforeSequenceNumber: firstSequenceNumber,
      });
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearEnd(
      distanceToEnd <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height,
    );
  }

  if (rows.length === 0) {
    return (
      <StatusView
        illustration={emptyIllustration}
        title={t(
          chat.state.canSend
            ? 'chat.opening.emptyTitle'
            : 'chat.list.noMessages',
        )}
      >
        <OpeningLine chat={chat} />
      </StatusView>
    );
  }

  function renderRow({ item, index }: ListRenderItemInfo<ThreadRow>) {
    const sender = item.isOutgoing ? candidate : otherMember;
    return (
      <>
        {/* A list header would stay at the top while a short thread is aligned to the bottom. */}
        {index === 0 && !hasHistory && (
          <OpeningLine chat={chat} style={styles.openingLine} />
        )}
        <MessageRow
          {...item}
          senderName={sender.name}
          senderGender={sender.context}
          isFromViewer={item.isOutgoing && !isGuardian}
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
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowKind}
        renderItem={renderRow}
        ListHeaderComponent={hasHistory ? historyButton : null}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={loadHistory}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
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
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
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
  openingLine: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  scrollButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
