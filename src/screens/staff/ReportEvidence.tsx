import ImageMinus from 'lucide-react-native/icons/image-minus';
import { useTranslation } from 'react-i18next';
import type { ReportDetails } from '../../api/schema.generated';
import Button from '../../components/Button';
import AccountSummaryCard from './AccountSummaryCard';
import AttachedMessages from './AttachedMessages';
import DeletedMemberCard from './DeletedMemberCard';
import OtherReports from './OtherReports';
import ProfileEvidenceCard from './ProfileEvidenceCard';
import ReportReasonCard from './ReportReasonCard';

type Props = {
  report: ReportDetails;
  onRemovePhotos(): void;
  onRetryPhoto(): void;
};

export default function ReportEvidence({
  report,
  onRemovePhotos,
  onRetryPhoto,
}: Props) {
  const { t } = useTranslation();
  const { target, messages, otherReports } = report;

  return (
    <>
      <ReportReasonCard report={report} />
      {messages.length > 0 && <AttachedMessages report={report} />}
      {target ? (
        <AccountSummaryCard title={t('staff.report.target')} account={target} />
      ) : (
        <DeletedMemberCard />
      )}
      {target?.profile && (
        <ProfileEvidenceCard
          profile={target.profile}
          onRetryPhoto={onRetryPhoto}
        >
          <Button
            label={t('staff.removePhotos.title')}
            icon={ImageMinus}
            variant="outline"
            size="compact"
            onPress={onRemovePhotos}
          />
        </ProfileEvidenceCard>
      )}
      {otherReports.length > 0 && <OtherReports reports={otherReports} />}
    </>
  );
}
