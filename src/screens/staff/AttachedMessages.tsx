import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttachedMessage } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import SettingsGroup from '../../components/SettingsGroup';
import UserText from '../../components/UserText';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';

type Props = { messages: AttachedMessage[]; targetName: string };

/** The thread as the reporting side saw it. Its text cannot be selected or copied. */
export default function AttachedMessages({ messages, targetName }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();

  return (
    <SettingsGroup title={t('staff.report.messages')}>
      <View style={styles.thread}>
        {messages.map(({ id, isFromTarget, body, sentAt }) => (
          <View
            key={id}
            accessible
            role="article"
            style={[
              styles.bubble,
              isFromTarget ? styles.fromTarget : styles.fromReporter,
            ]}
          >
            <View style={styles.details}>
              <AppText
                variant="caption"
                weight="bold"
                color={isFromTarget ? 'primaryDark' : 'textBody'}
              >
                {isFromTarget
                  ? t('staff.name', { name: targetName })
                  : t('staff.report.otherMember')}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {formatDayAndTime(sentAt)}
              </AppText>
            </View>
            <UserText variant="bodyLarge">{body}</UserText>
          </View>
        ))}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.sm, padding: spacing.md },
  bubble: {
    gap: 2,
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fromTarget: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.bubbleIncoming,
  },
  fromReporter: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.bubbleOutgoing,
  },
});
