import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDetails } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import UserText from '../../components/UserText';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeReason } from './reportReasons';
import { staffStyles } from './staffStyles';

type Props = { report: ReportDetails };

export default function ReportReasonCard({
  report: { reason, reporter, text, createdAt },
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const time = useDateFormat().formatRelativeTime(createdAt);
  const { icon, label } = describeReason(reason, t);
  const reporterKey = reporter?.isGuardian ? 'byGuardian' : 'byCandidate';

  return (
    <Card isTinted>
      <View style={styles.heading}>
        {!isLargeText && <IconCircle icon={icon} tone="solid" size={46} />}
        <View style={staffStyles.rowText}>
          <AppText role="heading" variant="header">
            {label}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {reporter
              ? t(`staff.report.${reporterKey}`, {
                  name: reporter.displayName,
                  time,
                })
              : t('staff.report.byUnknown', { time })}
          </AppText>
        </View>
      </View>
      {text ? <UserText variant="bodyLarge">{text}</UserText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
