import WelcomeScreen from '../screens/auth/WelcomeScreen';

import { screenOptions, Stack } from './Stack';

export type AuthParamList = {
  Welcome: undefined;
};

export default function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
