import AccountBlockedScreen from '../screens/account/AccountBlockedScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import DocumentScreen from '../screens/help/DocumentScreen';
import { screenOptions, Stack } from './Stack';

export type BlockedAccountParamList = {
  AccountBlocked: undefined;
};

export default function BlockedAccountNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="AccountBlocked" component={AccountBlockedScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}
