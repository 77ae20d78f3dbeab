import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import TabBar from '../components/TabBar';
import { useMe } from '../hooks/useMe';
import GuardianHomeScreen from '../screens/guardian/GuardianHomeScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { screenOptions } from './Stack';
import { createTabOptions } from './tabOptions';

export type GuardianTabParamList = {
  Family: undefined;
  Notifications: undefined;
  Settings: undefined;
};

const Tab = createBottomTabNavigator<GuardianTabParamList>();

export default function GuardianTabs() {
  const { t } = useTranslation();
  const { badgeCounts } = useMe();

  return (
    <Tab.Navigator tabBar={TabBar} screenOptions={screenOptions}>
      <Tab.Screen
        name="Family"
        component={GuardianHomeScreen}
        options={createTabOptions(t('common.tabs.family'), UsersRound)}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={createTabOptions(
          t('common.tabs.notifications'),
          Bell,
          badgeCounts.unreadNotificationCount,
        )}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
