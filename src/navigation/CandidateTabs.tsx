import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import TabBar from '../components/TabBar';
import { useActor } from '../hooks/useActor';
import ChatsScreen from '../screens/chat/ChatsScreen';
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import InterestsScreen from '../screens/interests/InterestsScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ShortlistScreen from '../screens/shortlist/ShortlistScreen';
import { screenOptions } from './Stack';
import { createTabOptions } from './tabOptions';
import type { CandidateTabParamList } from './types';

const Tab = createBottomTabNavigator<CandidateTabParamList>();

export default function CandidateTabs() {
  const { t } = useTranslation();
  const { badgeCounts } = useActor();

  return (
    <Tab.Navigator tabBar={TabBar} screenOptions={screenOptions}>
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions(t('common.tabs.discover'), Compass)}
      />
      <Tab.Screen
        name="Shortlist"
        component={ShortlistScreen}
        options={createTabOptions(t('common.tabs.shortlist'), Bookmark)}
      />
      <Tab.Screen
        name="Interests"
        component={InterestsScreen}
        options={createTabOptions(
          t('common.tabs.interests'),
          Mail,
          badgeCounts.pendingInterestCount,
        )}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={createTabOptions(
          t('common.tabs.chats'),
          MessageCircle,
          badgeCounts.unreadConversationIds.length,
        )}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(
          t('common.tabs.profile'),
          UserRound,
          badgeCounts.pendingPhotoRequestCount,
        )}
      />
    </Tab.Navigator>
  );
}
