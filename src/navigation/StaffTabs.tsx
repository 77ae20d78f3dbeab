import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';
import { useListReportsInfiniteQuery } from '../api/staffReportsApi';
import { useListSubmissionsInfiniteQuery } from '../api/staffVerificationsApi';
import TabBar from '../components/TabBar';
import { useIsAppActive } from '../hooks/useIsAppActive';
import SettingsScreen from '../screens/settings/SettingsScreen';
import AccountsScreen from '../screens/staff/AccountsScreen';
import ReportQueueScreen from '../screens/staff/ReportQueueScreen';
import VerificationQueueScreen from '../screens/staff/VerificationQueueScreen';
import { screenOptions } from './Stack';
import { createTabOptions } from './tabOptions';

type StaffTabParamList = {
  Verifications: undefined;
  Reports: undefined;
  Accounts: undefined;
  Settings: undefined;
};

const QUEUE_POLLING_INTERVAL_MS = 60_000;

const Tab = createBottomTabNavigator<StaffTabParamList>();

export default function StaffTabs() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const options = {
    pollingInterval: isFocused && isAppActive ? QUEUE_POLLING_INTERVAL_MS : 0,
  };
  const submissions = useListSubmissionsInfiniteQuery(undefined, options);
  const reports = useListReportsInfiniteQuery(undefined, options);

  return (
    <Tab.Navigator tabBar={TabBar} screenOptions={screenOptions}>
      <Tab.Screen
        name="Verifications"
        component={VerificationQueueScreen}
        options={createTabOptions(
          t('common.tabs.verifications'),
          ShieldCheck,
          submissions.data?.pages[0]?.queueSize.count,
        )}
      />
      <Tab.Screen
        name="Reports"
        component={ReportQueueScreen}
        options={createTabOptions(
          t('common.tabs.reports'),
          Flag,
          reports.data?.pages[0]?.queueSize.count,
        )}
      />
      <Tab.Screen
        name="Accounts"
        component={AccountsScreen}
        options={createTabOptions(t('common.tabs.accounts'), UserRoundSearch)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
