import AccountBlockedScreen from '../screens/account/AccountBlockedScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';

export type BlockedAccountParamList = {
  AccountBlocked: undefined;
};

export default function BlockedAccountNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="AccountBlocked" component={AccountBlockedScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
