import GuardianHomeScreen from '../screens/guardian/GuardianHomeScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';

export type GuardianParamList = {
  GuardianTabs: undefined;
};

export default function GuardianNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="GuardianTabs" component={GuardianHomeScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
