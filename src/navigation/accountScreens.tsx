import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import DocumentScreen from '../screens/help/DocumentScreen';
import HelpScreen from '../screens/help/HelpScreen';
import NotificationSettingsScreen from '../screens/notifications/NotificationSettingsScreen';
import OutboxScreen from '../screens/outbox/OutboxScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { Stack } from './Stack';

/** The screens of every signed-in account. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
