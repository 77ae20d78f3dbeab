import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './src/components/ToastHost';
import { colors } from './src/constants/theme';
import LanguageLoader from './src/i18n/LanguageLoader';
import RootNavigator from './src/navigation/RootNavigator';
import AccountClosureProvider from './src/screens/account/AccountClosureProvider';
import ErrorBoundary from './src/screens/recovery/ErrorBoundary';
import SplashScreen from './src/screens/shared/SplashScreen';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import SessionProvider from './src/store/SessionProvider';

type Props = { services: Services };

export default function App({ services }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <LanguageLoader fallback={<SplashScreen />}>
              <AccountClosureProvider>
                <SessionProvider fallback={<SplashScreen />}>
                  <RootNavigator />
                </SessionProvider>
              </AccountClosureProvider>
            </LanguageLoader>
          </ErrorBoundary>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
});
