import { nanoid } from '@reduxjs/toolkit';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useActor } from '../../hooks/useActor';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import ReportConfirmation from './ReportConfirmation';
import ReportFields, { type ReportValues } from './ReportFields';
import { useTrackedWrite } from './useTrackedWrite';

type Props = {
  profileId: string;
  name: string;
  interestId?: string;
  isOpen: boolean;
  onClose: () => void;
  /** If set, the confirmation offers Block. Called after the sheet has closed. */
  onBlock?: () => void;
};

/** Closing the sheet keeps an unsubmitted draft. */
export default function ReportSheet({
  profileId,
  name,
  interestId,
  isOpen,
  onClose,
  onBlock,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { actorQuery } = useActor();
  const { status, errorMessage, submitWrite, stopTracking } = useTrackedWrite();
  const form = useForm<ReportValues>({
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const { closeSheet, runDeferredAction } = useDeferredAction(onClose);
  const isSubmitted = status === 'applied' || status === 'delayed';
  const reasonError = form.formState.errors.reason?.message;
  // With large text, the reasons are out of view when Submit is pressed.
  const footerError = errorMessage ?? (isLargeText ? reasonError : undefined);

  function submitReport(values: ReportValues) {
    submitWrite({
      type: 'submitReport',
      args: {
        ...actorQuery,
        ...values,
        clientId: nanoid(),
        targetProfileId: profileId,
        interestId,
      },
      memberName: name,
    });
  }

  function handleClosed() {
    stopTracking();
    if (status !== 'idle' && status !== 'failed') {
      form.reset();
    }
    runDeferredAction();
  }

  const sheetProps = { isOpen, onClose, onClosed: handleClosed };

  if (isSubmitted) {
    return (
      <Sheet {...sheetProps}>
        <ReportConfirmation
          name={name}
          isSent={status === 'applied'}
          onBlock={onBlock && (() => closeSheet(onBlock))}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('safety.report.title', { name })}
      message={t('safety.report.message')}
      footer={
        <>
          {footerError ? <Banner tone="error" message={footerError} /> : null}
          {interestId !== undefined && (
            <AppText variant="secondary" color="textMuted" isCentered>
              {t('safety.report.messagesAttached')}
            </AppText>
          )}
          <Button
            label={t('safety.report.submit')}
            isBusy={status === 'sending'}
            onPress={form.handleSubmit(submitReport)}
          />
        </>
      }
    >
      <ReportFields
        control={form.control}
        reasonError={isLargeText ? undefined : reasonError}
      />
    </Sheet>
  );
}
