import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportStatus, ReportSummary } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import { rowStyles } from '../../components/rowStyles';
import SettingsGroup from '../../components/SettingsGroup';
import StatusPill from '../../components/StatusPill';
import UserText from '../../components/UserText';
import type { Tone } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { describeReason } from './reportReasons';
import { staffStyles } from './staffStyles';

const toneByStatus: Record<ReportStatus, Tone> = {
  open: 'warning',
  actioned: 'error',
  dismissed: 'neutral',
};

type Props = { reports: ReportSummary[] };

export default function OtherReports({ reports }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();

  return (
    <SettingsGroup title={t('staff.report.otherReports')}>
      {reports.map(({ id, reason, status, text, createdAt }) => (
        <View key={id} accessible style={rowStyles.row}>
          <View style={staffStyles.rowText}>
            <View style={staffStyles.titleRow}>
              <AppText variant="label" style={staffStyles.title}>
                {describeReason(reason, t).label}
              </AppText>
              <StatusPill
                label={t(`staff.report.statuses.${status}`)}
                tone={toneByStatus[status]}
              />
            </View>
            <AppText variant="secondary" color="textMuted">
              {formatShortDate(createdAt)}
            </AppText>
            {text ? <UserText>{text}</UserText> : null}
          </View>
        </View>
      ))}
    </SettingsGroup>
  );
}
