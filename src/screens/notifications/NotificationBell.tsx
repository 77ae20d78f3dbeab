import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useMe } from '../../hooks/useMe';

/** Renders nothing for a guardian, whose notifications have their own tab. */
export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badgeCounts, user } = useMe();

  if (user.role === 'guardian') {
    return null;
  }
  return (
    <IconButton
      icon={Bell}
      label={t('common.tabs.notifications')}
      badgeCount={badgeCounts.unreadNotificationCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
