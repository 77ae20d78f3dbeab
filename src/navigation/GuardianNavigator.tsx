import GuardianHomeScreen from '../screens/guardian/GuardianHomeScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';
import type { SearchScreenParams } from './types';

export type GuardianParamList = {
  GuardianTabs: undefined;
  CandidateArea: { profileId: string } & SearchScreenParams;
};

export default function GuardianNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="GuardianTabs" component={GuardianHomeScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
