import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParamList } from './types';

/** Each navigator has exactly one of these, and discards the routes that it does not have. */
const ROOT_ROUTE_NAMES: (keyof StackParamList)[] = [
  'AccountBlocked',
  'GuardianTabs',
  'ProfileSetup',
  'Role',
  'StaffTabs',
  'Tabs',
  'Welcome',
];

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['baytain://'],
  // The root route goes under the linked screen, so that Back works for every role.
  getStateFromPath(path, config) {
    const routes = getStateFromPath(path, config)?.routes;
    if (routes === undefined) {
      return undefined;
    }
    const rootNames = ROOT_ROUTE_NAMES.filter(name => name !== routes[0]?.name);
    return { routes: [...rootNames.map(name => ({ name })), ...routes] };
  },
  // In a running app, the link navigates to its screen and keeps the open ones.
  getActionFromState: ({ routes }, config) =>
    getActionFromState({ routes: routes.slice(-1) }, config),
  config: {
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
