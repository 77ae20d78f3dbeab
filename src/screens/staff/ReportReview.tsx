import FlagOff from 'lucide-react-native/icons/flag-off';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isResponseError } from '../../api/errors';
import type { ReportDetails } from '../../api/schema.generated';
import {
  useResolveReportMutation,
  type Resolution,
} from '../../api/staffReportsApi';
import accountClosedImage from '../../assets/images/illustrations/account-closed.webp';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Illustration from '../../components/Illustration';
import AccountStatusDialog from './AccountStatusDialog';
import AccountSummaryCard from './AccountSummaryCard';
import AttachedMessages from './AttachedMessages';
import OtherReports from './OtherReports';
import ProfileEvidenceCard from './ProfileEvidenceCard';
import RemovePhotosSheet from './RemovePhotosSheet';
import ReportReasonCard from './ReportReasonCard';
import ReviewLayout from './ReviewLayout';
import { useSheet } from './useSheet';

type DialogName = 'dismiss' | 'block';

type Props = { report: ReportDetails; onResolved(): void; onOutdated(): void };

export default function ReportReview({
  report,
  onResolved,
  onOutdated,
}: Props) {
  const { t } = useTranslation();
  const [resolveReport, { isLoading, error, reset }] =
    useResolveReportMutation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [dialogName, setDialogName] = useState<DialogName>();
  const { target, messages, otherReports } = report;
  const requestProps = {
    isBusy: isLoading,
    error: error && getErrorMessage(error),
  };

  function openDialog(name: DialogName) {
    reset();
    setDialogName(name);
  }

  function openRemovePhotosSheet() {
    reset();
    openSheet();
  }

  function closeDialog() {
    setDialogName(undefined);
  }

  async function sendResolution(resolution: Resolution) {
    const result = await resolveReport({ reportId: report.id, ...resolution });
    if (result.error && !isResponseError(result.error)) {
      return;
    }
    closeDialog();
    await closeSheet();
    if (result.error) {
      onOutdated();
    } else {
      onResolved();
    }
  }

  const actions = (
    <ButtonRow>
      <Button
        label={t('staff.report.dismiss')}
        variant="neutral"
        onPress={() => openDialog('dismiss')}
      />
      {target?.canChangeStatus && (
        <Button
          label={
            target.status === 'blocked'
              ? t('staff.report.keepBlocked')
              : t('staff.block.open')
          }
          variant="destructive"
          onPress={() => openDialog('block')}
        />
      )}
    </ButtonRow>
  );

  return (
    <>
      <ReviewLayout
        actions={actions}
        error={dialogName || sheetProps.isOpen ? undefined : error}
      >
        <ReportReasonCard report={report} />
        {messages.length > 0 && (
          <AttachedMessages
            messages={messages}
            targetName={target?.displayName ?? t('staff.deletedMember')}
          />
        )}
        {target ? (
          <AccountSummaryCard
            title={t('staff.report.target')}
            account={target}
          />
        ) : (
          <>
            <Banner tone="neutral" message={t('staff.report.targetDeleted')} />
            <Illustration source={accountClosedImage} />
          </>
        )}
        {target?.profile && (
          <ProfileEvidenceCard
            profile={target.profile}
            onRetryPhoto={onOutdated}
          >
            <Button
              label={t('staff.removePhotos.title')}
              icon={ImageMinus}
              variant="outline"
              size="compact"
              onPress={openRemovePhotosSheet}
            />
          </ProfileEvidenceCard>
        )}
        {otherReports.length > 0 && <OtherReports reports={otherReports} />}
      </ReviewLayout>
      <ConfirmDialog
        {...requestProps}
        isOpen={dialogName === 'dismiss'}
        icon={FlagOff}
        title={t('staff.report.dismissTitle')}
        message={t('staff.report.dismissMessage')}
        confirmLabel={t('staff.report.dismiss')}
        onConfirm={() => sendResolution({ action: 'dismiss' })}
        onClose={closeDialog}
      />
      <AccountStatusDialog
        {...requestProps}
        action="block"
        isOpen={dialogName === 'block'}
        onConfirm={() => sendResolution({ action: 'block' })}
        onClose={closeDialog}
      />
      <RemovePhotosSheet
        {...requestProps}
        {...sheetProps}
        photos={target?.profile?.photos ?? []}
        onSubmit={photoIds =>
          sendResolution({ action: 'remove-photos', data: { photoIds } })
        }
      />
    </>
  );
}
