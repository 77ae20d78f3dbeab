import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import type { StatusAction } from '../../api/staffAccountsApi';
import ConfirmDialog from '../../components/ConfirmDialog';

type Props = {
  action: StatusAction;
  isOpen: boolean;
  isBusy: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
};

export default function AccountStatusDialog({ action, ...dialogProps }: Props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={action === 'block' ? Ban : UserRoundCheck}
      title={t(`staff.${action}.title`)}
      message={t(`staff.${action}.message`)}
      confirmLabel={t(`staff.${action}.confirm`)}
      isDestructive={action === 'block'}
    />
  );
}
