import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useActor } from '../../hooks/useActor';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { InterestsTabParamList } from '../../navigation/types';
import NotificationBell from '../notifications/NotificationBell';
import UnverifiedView from '../shared/UnverifiedView';
import AcceptedInterestsTab from './AcceptedInterestsTab';
import InterestTabChips from './InterestTabChips';
import ReceivedInterestsTab from './ReceivedInterestsTab';
import SentInterestsTab from './SentInterestsTab';

const Tab = createBottomTabNavigator<InterestsTabParamList>();

function renderTabChips(props: BottomTabBarProps) {
  return <InterestTabChips {...props} />;
}

export default function InterestsScreen() {
  const { t } = useTranslation();
  const { verificationStage } = useActor().profile;
  useScreenCaptureProtection();

  return (
    <Screen
      gutter="none"
      header={
        <TabHeader
          title={t('common.tabs.interests')}
          trailing={<NotificationBell />}
        />
      }
    >
      {verificationStage === 'verified' ? (
        <Tab.Navigator
          backBehavior="none"
          tabBar={renderTabChips}
          screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        >
          <Tab.Screen name="Received" component={ReceivedInterestsTab} />
          <Tab.Screen name="Sent" component={SentInterestsTab} />
          <Tab.Screen name="Accepted" component={AcceptedInterestsTab} />
        </Tab.Navigator>
      ) : (
        <UnverifiedView stage={verificationStage} />
      )}
    </Screen>
  );
}
