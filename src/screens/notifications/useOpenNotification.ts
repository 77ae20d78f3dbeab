import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationReadMutation } from '../../api/notificationsApi';
import type {
  NotificationKind,
  NotificationResponse,
} from '../../api/schema.generated';
import { useMe } from '../../hooks/useMe';
import type { StackParamList } from '../../navigation/types';

type ScreenName =
  | 'GuardianActivity'
  | 'GuardianLink'
  | 'Photos'
  | 'Privacy'
  | 'Verification';

const screensByKind: Partial<Record<NotificationKind, ScreenName>> = {
  photo_request_received: 'Privacy',
  verification_rejected: 'Verification',
  photo_removed_by_staff: 'Photos',
  guardian_linked: 'GuardianLink',
  guardian_left: 'GuardianLink',
  guardian_edited_profile: 'GuardianActivity',
  guardian_changed_identity: 'Verification',
  guardian_managed_interest: 'GuardianActivity',
};

/** Returns a new object on each call, because a nested navigator ignores params that it has already handled. */
function createTabParams(kind: NotificationKind): StackParamList['Tabs'] {
  switch (kind) {
    case 'interest_received':
      return { screen: 'Interests', params: { screen: 'Received' } };
    case 'interest_accepted':
      return { screen: 'Interests', params: { screen: 'Accepted' } };
    default:
      return { screen: 'Discover' };
  }
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (
  notification: NotificationResponse,
) => void {
  const navigation = useNavigation();
  const isGuardian = useMe().user.role === 'guardian';
  const [markNotificationRead] = useMarkNotificationReadMutation();

  function openCandidateScreen({
    interestId,
    kind,
    otherProfileId,
  }: NotificationResponse) {
    if (kind === 'interest_accepted' && interestId !== null) {
      navigation.navigate('Chat', { interestId });
    } else if (kind === 'photo_request_granted' && otherProfileId !== null) {
      navigation.navigate('ProfileDetail', { profileId: otherProfileId });
    } else if (screensByKind[kind]) {
      navigation.navigate(screensByKind[kind]);
    } else {
      navigation.navigate('Tabs', createTabParams(kind), { pop: true });
    }
  }

  return function openNotification(notification: NotificationResponse) {
    if (!notification.isRead) {
      markNotificationRead(notification.id);
    }
    if (isGuardian) {
      navigation.navigate('CandidateArea', {
        profileId: notification.profileId,
        screen: 'Tabs',
        params: createTabParams(notification.kind),
      });
    } else {
      openCandidateScreen(notification);
    }
  };
}
