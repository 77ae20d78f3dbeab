import Download from 'lucide-react-native/icons/download';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCreateExportLinkMutation } from '../../api/accountApi';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showErrorToast } from '../../utils/toast';

type Props = { isOpen: boolean; onClose: () => void };

export default function DataExportDialog({ isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [createExportLink, { error, isLoading, reset }] =
    useCreateExportLinkMutation();
  const requestRef = useRef<ReturnType<typeof createExportLink>>(null);

  async function startDownload() {
    requestRef.current = createExportLink();
    const { data } = await requestRef.current;
    if (data !== undefined) {
      onClose();
      Linking.openURL(data.url).catch(() =>
        showErrorToast(t('account.export.browserUnavailable')),
      );
    }
  }

  function cancelDownload() {
    requestRef.current?.abort();
    reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={Download}
      title={t('account.export.title')}
      message={t('account.export.message')}
      confirmLabel={t(error ? 'common.retry' : 'account.export.confirm')}
      error={error && getErrorMessage(error)}
      isBusy={isLoading}
      onConfirm={startDownload}
      onClose={cancelDownload}
    >
      <Banner tone="warning" message={t('account.export.warning')} />
    </ConfirmDialog>
  );
}
