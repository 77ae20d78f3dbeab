import Ban from 'lucide-react-native/icons/ban';
import FlagOff from 'lucide-react-native/icons/flag-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';

export const DECISION_ICONS = {
  block: Ban,
  keepBlocked: Ban,
  unblock: UserRoundCheck,
  dismiss: FlagOff,
};

type Props = {
  decision: keyof typeof DECISION_ICONS;
  isOpen: boolean;
  isBusy: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
};

export default function DecisionDialog({ decision, ...dialogProps }: Props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={DECISION_ICONS[decision]}
      title={t(`staff.${decision}.title`)}
      message={t(`staff.${decision}.message`)}
      confirmLabel={t(`staff.${decision}.confirm`)}
      confirmVariant={decision === 'block' ? 'destructive' : 'primary'}
    />
  );
}
