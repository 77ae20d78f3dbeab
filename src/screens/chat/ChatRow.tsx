import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatSummary } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import {
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  spacing,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getCardName } from '../../utils/profileCards';
import ProfileAvatar from '../shared/ProfileAvatar';
import { useChatPreview, type ChatViewer } from './useChatPreview';

type Props = ChatViewer & { chat: ChatSummary };

export default memo(function ChatRow({ chat, ...viewer }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatDayLabel, formatTime } = useDateFormat();
  const { closed, interestId, lastActivityAt, otherProfile, unreadCount } =
    chat;
  const isUnread = unreadCount > 0;
  const name = getCardName(otherProfile);
  const preview = useChatPreview(chat, viewer);
  const time = isToday(parseISO(lastActivityAt))
    ? formatTime(lastActivityAt)
    : formatDayLabel(lastActivityAt);
  const labelParts = [
    name,
    isUnread && t('chat.list.unread', { count: unreadCount }),
    closed && t('chat.list.closed'),
    preview.prefix ? `${preview.prefix} ${preview.text}` : preview.text,
    time,
  ];
  const timeLabel = (
    <AppText
      variant="caption"
      weight={isUnread ? 'semiBold' : 'regular'}
      color={isUnread ? 'primary' : 'textMuted'}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.time}
    >
      {time}
    </AppText>
  );

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      onPress={() => navigation.navigate('Chat', { interestId })}
      style={styles.row}
    >
      <ProfileAvatar card={otherProfile} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <UserText
            variant="section"
            weight={isUnread ? 'bold' : 'semiBold'}
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.text}
          >
            {name}
          </UserText>
          {!isLargeText && timeLabel}
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            {/* Inside one Text, a preview of the opposite direction would lose its first words. */}
            {preview.prefix && (
              <AppText
                color={preview.isFailed ? 'primary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.prefix}
              >
                {preview.prefix}
              </AppText>
            )}
            <UserText
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'textPrimary' : 'textMuted'}
              numberOfLines={1}
              style={styles.text}
            >
              {preview.text}
            </UserText>
          </View>
          <CountBadge count={unreadCount} />
          {closed && (
            <Icon icon={LockKeyhole} size={iconSizes.sm} color="textMuted" />
          )}
        </View>
        {isLargeText && timeLabel}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: { flexShrink: 0 },
  prefix: { flexShrink: 0, maxWidth: '50%' },
  text: { flexShrink: 1 },
});
