import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { colors } from '../constants/theme';
import { useSession } from '../hooks/useSession';
import { useServices } from '../services/ServicesContext';
import AuthNavigator from './AuthNavigator';
import { linking } from './linking';
import SignedInNavigator from './SignedInNavigator';

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.surface,
    primary: colors.primary,
  },
};

export default function RootNavigator() {
  const { isSignedIn } = useSession();
  const direction = useServices().layoutDirection.getDirection();

  return (
    <NavigationContainer direction={direction} linking={linking} theme={theme}>
      {isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
