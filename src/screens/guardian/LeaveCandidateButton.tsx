import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CandidateLink } from '../../api/schema.generated';
import ConfirmDialog from '../../components/ConfirmDialog';
import MenuSheet from '../../components/MenuSheet';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useLinkRevocation } from './useLinkRevocation';

type Props = { links: CandidateLink[] };

export default function LeaveCandidateButton({ links }: Props) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedLinkId, setSelectedLinkId] = useState<string>();

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={UserRoundMinus}
          label={t('guardian.leave.open')}
          onPress={() => setIsMenuOpen(true)}
        />
      </SettingsGroup>
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('guardian.leave.sheetTitle')}
        items={links.map(link => ({
          icon: UserRoundMinus,
          label: link.displayName,
          onPress: () => setSelectedLinkId(link.linkId),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
      {links.map(link => (
        <LeaveDialog
          key={link.linkId}
          link={link}
          isOpen={link.linkId === selectedLinkId}
          onClose={() => setSelectedLinkId(undefined)}
        />
      ))}
    </>
  );
}

type LeaveDialogProps = {
  link: CandidateLink;
  isOpen: boolean;
  onClose: () => void;
};

function LeaveDialog({ link, isOpen, onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const { revokeLink } = useLinkRevocation(link);

  function confirmLeave() {
    onClose();
    revokeLink();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      icon={LogOut}
      title={t('guardian.leave.title', { name: link.displayName })}
      message={t('guardian.leave.message', { context: link.gender })}
      confirmLabel={t('guardian.leave.confirm')}
      onConfirm={confirmLeave}
      onClose={onClose}
    />
  );
}
