import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDetails } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import SettingsGroup from '../../components/SettingsGroup';
import UserText from '../../components/UserText';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';

type Props = { report: ReportDetails };

/** The thread as the reporting side saw it. Its text cannot be selected or copied. */
export default function AttachedMessages({
  report: { messages, reporter, target },
}: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const targetName = target?.displayName ?? t('staff.deletedMember');
  // A guardian can report a chat, but only their candidate writes in it.
  const otherName =
    reporter && !reporter.isGuardian
      ? reporter.displayName
      : t('staff.report.otherMember');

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
                {t('staff.name', {
                  name: isFromTarget ? targetName : otherName,
                })}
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
