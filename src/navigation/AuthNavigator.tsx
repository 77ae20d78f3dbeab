import CodeScreen from '../screens/auth/CodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import DocumentScreen from '../screens/help/DocumentScreen';
import type { Identifier } from '../utils/identifiers';
import { screenOptions, Stack } from './Stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  Code: Identifier & { resendDelaySeconds: number };
};

export default function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}
