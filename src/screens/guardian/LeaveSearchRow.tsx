import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CandidateLink } from '../../api/schema.generated';
import ConfirmDialog from '../../components/ConfirmDialog';
import SettingsRow from '../../components/SettingsRow';
import WriteStatusNote from '../shared/WriteStatusNote';
import { useLinkRevocation } from './useLinkRevocation';

type Props = { link: CandidateLink };

export default function LeaveSearchRow({ link }: Props) {
  const { t } = useTranslation();
  const { write, revokeLink } = useLinkRevocation(link);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const name = link.displayName;

  function leaveSearch() {
    setIsConfirmationOpen(false);
    revokeLink();
  }

  return (
    <>
      <SettingsRow
        icon={UserRoundMinus}
        label={t('guardian.leave.open', { name })}
        isDestructive
        onPress={() => setIsConfirmationOpen(true)}
      />
      <WriteStatusNote write={write} />
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        confirmVariant="destructive"
        icon={UserRoundMinus}
        title={t('guardian.leave.title', { name })}
        message={t('guardian.leave.message', { context: link.gender })}
        confirmLabel={t('guardian.leave.confirm')}
        onConfirm={leaveSearch}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}
