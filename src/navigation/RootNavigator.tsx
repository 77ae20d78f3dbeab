import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { meApi } from '../api/meApi';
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
  const { isBlocked } = meApi.endpoints.getMe.useQueryState(
    {},
    {
      selectFromResult: ({ data }) => ({
        isBlocked: data?.user.status === 'blocked',
      }),
    },
  );

  // Without the key, the next navigator inherits the shared routes, but not its own first screen.
  return (
    <NavigationContainer
      key={String(isBlocked)}
      direction={direction}
      linking={linking}
      theme={theme}
    >
      {isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
