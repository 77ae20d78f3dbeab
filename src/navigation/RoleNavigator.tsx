import type { MemberRole } from '../api/authApi';
import ConsentScreen from '../screens/auth/ConsentScreen';
import RoleScreen from '../screens/auth/RoleScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';

export type RoleParamList = {
  Role: undefined;
  Consent: { role: MemberRole };
};

export default function RoleNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Role" component={RoleScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
