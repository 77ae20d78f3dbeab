import RoleScreen from '../screens/auth/RoleScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';

export type RoleParamList = {
  Role: undefined;
};

export default function RoleNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Role" component={RoleScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
