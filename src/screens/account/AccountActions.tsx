import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useMe } from '../../hooks/useMe';
import SignOutDialog from '../shared/SignOutDialog';
import DataExportDialog from './DataExportDialog';

type Props = { title?: string };

export default function AccountActions({ title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isMember = user.role !== 'staff';

  return (
    <>
      <SettingsGroup title={title}>
        {isMember && user.status === 'active' && (
          <SettingsRow
            icon={Download}
            label={t('account.export.title')}
            onPress={() => setIsExportOpen(true)}
          />
        )}
        <SettingsRow
          icon={LogOut}
          label={t('settings.signOut')}
          onPress={() => setIsSignOutOpen(true)}
        />
        {isMember && (
          <SettingsRow
            icon={Trash}
            label={t('settings.deleteAccount')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </SettingsGroup>
      <DataExportDialog
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
      <SignOutDialog
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </>
  );
}
