import ChatScreen from '../screens/chat/ChatScreen';
import PhotosScreen from '../screens/photos/PhotosScreen';
import ProfileDetailScreen from '../screens/profile-detail/ProfileDetailScreen';
import ProfilePreviewScreen from '../screens/profile-detail/ProfilePreviewScreen';
import EditProfileScreen from '../screens/profile-setup/EditProfileScreen';
import EditProfileStepScreen from '../screens/profile-setup/EditProfileStepScreen';
import CandidateTabs from './CandidateTabs';
import { Stack } from './Stack';

/** The screens that a candidate and their guardians share. */
export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={CandidateTabs} />
    <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
    <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="EditProfileStep" component={EditProfileStepScreen} />
    <Stack.Screen name="Photos" component={PhotosScreen} />
  </Stack.Group>
);
