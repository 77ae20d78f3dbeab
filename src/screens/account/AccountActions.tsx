import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useMe } from '../../hooks/useMe';
import SignOutDialog from '../shared/SignOutDialog';
import DownloadDataRow from './DownloadDataRow';

type Props = { title?: string };

export default function AccountActions({ title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isMember = user.role !== 'staff';

  return (
    <>
      <SettingsGroup title={title}>
        {isMember && user.status === 'active' && <DownloadDataRow />}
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
      <SignOutDialog
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </>
  );
}
