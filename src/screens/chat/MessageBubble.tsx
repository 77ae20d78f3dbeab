import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  tones,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOutboxActions } from '../../hooks/useOutbox';
import MessageStatusLabel from './MessageStatusLabel';
import type { ThreadRow } from './threadRows';

type Props = {
  row: ThreadRow;
  senderName: string;
  isSenderShown?: boolean;
  onShowFailure: (outboxItemId: string) => void;
};

export default function MessageBubble({
  row,
  senderName,
  isSenderShown,
  onShowFailure,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatTime } = useDateFormat();
  const { retryWrite } = useOutboxActions();
  const { body, isOutgoing, outboxItemId, status } = row;
  const time = formatTime(row.sentAt);
  const labelParts = [
    senderName,
    body,
    time,
    status && t(`chat.status.${status}`),
  ];
  const bubbleProps = {
    'aria-label': labelParts.filter(Boolean).join(t('common.listSeparator')),
    style: [
      styles.bubble,
      isOutgoing ? styles.outgoing : styles.incoming,
      isLargeText && styles.wideBubble,
    ],
  };
  const content = (
    <>
      {isSenderShown && (
        <UserText
          variant="caption"
          weight="bold"
          color={isOutgoing ? 'primary' : 'textBody'}
          numberOfLines={1}
        >
          {senderName}
        </UserText>
      )}
      <UserText variant="bodyLarge" selectable={status !== 'failed'}>
        {body}
      </UserText>
      <View style={styles.details}>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {time}
        </AppText>
        {status && <MessageStatusLabel status={status} />}
      </View>
    </>
  );

  if (status !== 'failed' || outboxItemId === undefined) {
    return (
      <View accessible role="article" {...bubbleProps}>
        {content}
      </View>
    );
  }
  return (
    <View style={isLargeText ? styles.failedColumn : styles.failedRow}>
      <Touchable
        onPress={() => retryWrite(outboxItemId)}
        style={styles.retryButton}
      >
        <Pill
          {...tones.surface}
          icon={RotateCw}
          label={t('common.retry')}
          size="regular"
          weight="bold"
          style={styles.retryPill}
        />
      </Touchable>
      <Touchable
        accessibilityHint={t('chat.failed.hint')}
        onPress={() => onShowFailure(outboxItemId)}
        {...bubbleProps}
      >
        {content}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    gap: 2,
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.card,
  },
  wideBubble: { maxWidth: '92%' },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.bubbleIncoming,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.bubbleOutgoing,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  failedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  failedColumn: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  retryButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  retryPill: { minHeight: 32, borderWidth: 1, borderColor: colors.primary },
});
