import { useTranslation } from 'react-i18next';
import Banner from './Banner';
import Button, { type ButtonVariant } from './Button';
import ButtonRow from './ButtonRow';
import Dialog, { type DialogProps } from './Dialog';

type Props = Omit<DialogProps, 'footer'> & {
  confirmLabel: string;
  cancelLabel?: string;
  error?: string;
  confirmVariant?: ButtonVariant;
  isBusy?: boolean;
  onConfirm: () => void;
};

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  error,
  confirmVariant,
  isBusy = false,
  onConfirm,
  children,
  ...dialogProps
}: Props) {
  const { t } = useTranslation();

  function confirmWhileOpen() {
    // The button is still pressable while the dialog fades out.
    if (dialogProps.isOpen) {
      onConfirm();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      footer={
        <>
          {error ? <Banner tone="error" message={error} isPinned /> : null}
          <ButtonRow>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              size="compact"
              isPinned
              onPress={dialogProps.onClose}
            />
            <Button
              label={confirmLabel}
              variant={confirmVariant}
              size="compact"
              isPinned
              isBusy={isBusy}
              onPress={confirmWhileOpen}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
    </Dialog>
  );
}
