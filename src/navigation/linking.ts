import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './types';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['baytain://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: 'discover',
          Shortlist: 'shortlist',
          Interests: {
            path: 'interests',
            screens: {
              Received: 'received',
              Sent: 'sent',
              Accepted: 'accepted',
            },
          },
          Chats: 'chats',
          Profile: 'profile',
        },
      },
      ProfileDetail: 'profiles/:profileId',
      Chat: 'chat/:interestId',
      GuardianLink: 'guardian-link',
      Notifications: 'notifications',
      Premium: 'premium',
      Privacy: 'privacy',
      Settings: 'settings',
      Verification: 'verification',
    },
  },
};
