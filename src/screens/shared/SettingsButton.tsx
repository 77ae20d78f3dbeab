import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';

/** Keeps sign-out and deletion reachable before the tabs exist. */
export default function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Settings}
      label={t('common.tabs.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
