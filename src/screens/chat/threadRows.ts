import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import type {
  ChatReceipts,
  ChatResponse,
  MessageKind,
  MessageResponse,
} from '../../api/schema.generated';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

export type MessageStatus =
  | 'waiting'
  | 'sent'
  | 'delivered'
  | 'read'
  | 'failed';

/** Holds only primitives, so that a memoized row skips rendering while its values are equal. */
export type ThreadRow = {
  /** The client id of an outgoing message, which stays the same when the server confirms it. */
  id: string;
  kind: MessageKind;
  body: string;
  sentAt: string;
  isOutgoing: boolean;
  status?: MessageStatus;
  outboxItemId?: string;
  isFirstOfDay?: boolean;
  /** A group is a run of consecutive text messages from one sender. */
  isFirstOfGroup?: boolean;
};

/** Returns the stored messages in sequence order, then the queued ones. */
export function buildThreadRows(
  { interest, messages, receipts }: ChatResponse,
  outboxItems: OutboxItem<'sendMessage'>[],
  candidateUserId: string,
): ThreadRow[] {
  const storedRows = messages.map(message =>
    buildStoredRow(message, receipts, candidateUserId),
  );
  const storedIds = new Set(storedRows.map(row => row.id));
  const queuedRows = outboxItems
    .filter(
      ({ args }) =>
        args.interestId === interest.id && !storedIds.has(args.clientId),
    )
    .map(buildQueuedRow);

  return [...storedRows, ...queuedRows].map((row, index, rows) => ({
    ...row,
    isFirstOfDay: isFirstOfDay(row, rows[index - 1]),
    isFirstOfGroup: isFirstOfGroup(row, rows[index - 1]),
  }));
}

function buildStoredRow(
  message: MessageResponse,
  receipts: ChatReceipts,
  candidateUserId: string,
): ThreadRow {
  const isOutgoing = message.senderUserId === candidateUserId;
  return {
    id: isOutgoing ? message.clientId ?? message.id : message.id,
    kind: message.kind,
    body: message.body ?? '',
    sentAt: message.sentAt,
    isOutgoing,
    status: isOutgoing ? getStatus(message, receipts) : undefined,
  };
}

function buildQueuedRow(item: OutboxItem<'sendMessage'>): ThreadRow {
  return {
    id: item.args.clientId,
    kind: 'text',
    body: item.args.body,
    sentAt: item.createdAt,
    isOutgoing: true,
    status: item.status,
    outboxItemId: item.id,
  };
}

function getStatus(
  { sequenceNumber }: MessageResponse,
  receipts: ChatReceipts,
): MessageStatus {
  if (sequenceNumber <= receipts.outgoingReadSequenceNumber) {
    return 'read';
  }
  return sequenceNumber <= receipts.outgoingDeliveredSequenceNumber
    ? 'delivered'
    : 'sent';
}

function isFirstOfDay(row: ThreadRow, previousRow?: ThreadRow): boolean {
  if (previousRow === undefined) {
    return true;
  }
  const date = parseISO(row.sentAt);
  const previousDate = parseISO(previousRow.sentAt);
  // A queued message can be older than the stored one above it.
  return date > previousDate && !isSameDay(date, previousDate);
}

function isFirstOfGroup(row: ThreadRow, previousRow?: ThreadRow): boolean {
  return (
    previousRow?.kind !== 'text' || previousRow.isOutgoing !== row.isOutgoing
  );
}
