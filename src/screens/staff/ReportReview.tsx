import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isTransportError } from '../../api/errors';
import type { ReportDetails } from '../../api/schema.generated';
import {
  useResolveReportMutation,
  type Resolution,
} from '../../api/staffReportsApi';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DecisionDialog from './DecisionDialog';
import RemovePhotosSheet from './RemovePhotosSheet';
import ReportEvidence from './ReportEvidence';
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
  const { target } = report;
  const blockDecision = target?.status === 'blocked' ? 'keepBlocked' : 'block';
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
    // The dialog or sheet stays open for a retry.
    if (isTransportError(result.error)) {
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
        label={t('staff.dismiss.confirm')}
        variant={target?.canChangeStatus ? 'neutral' : 'primary'}
        onPress={() => openDialog('dismiss')}
      />
      {target?.canChangeStatus && (
        <Button
          label={t(`staff.${blockDecision}.open`)}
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
        <ReportEvidence
          report={report}
          onRemovePhotos={openRemovePhotosSheet}
          onRetryPhoto={onOutdated}
        />
      </ReviewLayout>
      <DecisionDialog
        {...requestProps}
        decision="dismiss"
        isOpen={dialogName === 'dismiss'}
        onConfirm={() => sendResolution({ action: 'dismiss' })}
        onClose={closeDialog}
      />
      <DecisionDialog
        {...requestProps}
        decision={blockDecision}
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
