import type { OwnProfile } from '../api/schema.generated';
import { PROFILE_STEPS } from '../constants/profileSteps';
import { useMe } from '../hooks/useMe';
import GuardianActivityScreen from '../screens/guardian/GuardianActivityScreen';
import GuardianLinkScreen from '../screens/guardian/GuardianLinkScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import PremiumScreen from '../screens/premium/PremiumScreen';
import BlockedMembersScreen from '../screens/privacy/BlockedMembersScreen';
import PrivacyScreen from '../screens/privacy/PrivacyScreen';
import ProfileSetupScreen from '../screens/profile-setup/ProfileSetupScreen';
import VerificationScreen from '../screens/verification/VerificationScreen';
import { accountScreens } from './accountScreens';
import { searchScreens } from './searchScreens';
import { screenOptions, Stack } from './Stack';
import type { StackParamList } from './types';

export default function CandidateNavigator() {
  const initialRouteName = getInitialRouteName(useMe().profile);
  const isInSetup = initialRouteName === 'ProfileSetup';

  // A navigator reads initialRouteName once, so the key restarts it when the last step is saved.
  return (
    <Stack.Navigator
      key={String(isInSetup)}
      initialRouteName={initialRouteName}
      screenOptions={screenOptions}
    >
      {isInSetup ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          {searchScreens}
          <Stack.Screen name="Verification" component={VerificationScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen
            name="BlockedMembers"
            component={BlockedMembersScreen}
          />
          <Stack.Screen name="GuardianLink" component={GuardianLinkScreen} />
          <Stack.Screen
            name="GuardianActivity"
            component={GuardianActivityScreen}
          />
          <Stack.Screen name="Premium" component={PremiumScreen} />
        </>
      )}
      {accountScreens}
    </Stack.Navigator>
  );
}

/** Resumes sign-up at its first unfinished part. */
function getInitialRouteName(profile: OwnProfile | null): keyof StackParamList {
  if (profile === null || profile.completedSteps < PROFILE_STEPS.length) {
    return 'ProfileSetup';
  }
  if (profile.verification !== 'none') {
    return 'Tabs';
  }
  return profile.photos.length === 0 ? 'Photos' : 'Verification';
}
