import VerificationQueueScreen from '../screens/staff/VerificationQueueScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';

export type StaffParamList = {
  StaffTabs: undefined;
};

export default function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="StaffTabs" component={VerificationQueueScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
