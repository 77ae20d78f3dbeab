import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { meApi } from '../src/api/meApi';
import ToastHost from '../src/components/ToastHost';
import { ActorQueryContext } from '../src/hooks/useActor';
import { screenOptions, Stack } from '../src/navigation/Stack';
import { ServicesContext } from '../src/services/ServicesContext';
import { SessionContext } from '../src/store/SessionContext';
import { buildMe } from './factories/members';
import { createFakeServices } from './fakeServices';
import { startTestSession } from './testSession';

/**
 * Renders `component` as the only screen of a stack. Each navigation to another screen is
 * recorded by `onNavigate(screenName, params)`.
 */
export async function renderScreen(
  component,
  {
    params,
    routes,
    me = buildMe(),
    actorQuery = {},
    services: serviceOverrides,
  } = {},
) {
  const { server, store } = await startTestSession({
    'GET /me': me,
    ...routes,
  });
  await store.dispatch(meApi.endpoints.getMe.initiate({}));
  await store.dispatch(meApi.endpoints.getMe.initiate(actorQuery));
  const services = createFakeServices(serviceOverrides);
  const session = { isSignedIn: true, signIn: jest.fn(), signOut: jest.fn() };
  const navigation = createNavigationContainerRef();
  const onNavigate = jest.fn();

  render(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <Provider store={store}>
            <ActorQueryContext value={actorQuery}>
              <NavigationContainer
                ref={navigation}
                onUnhandledAction={({ type, payload }) =>
                  onNavigate(payload?.name ?? type, payload?.params)
                }
              >
                <Stack.Navigator screenOptions={screenOptions}>
                  <Stack.Screen
                    name="ScreenUnderTest"
                    component={component}
                    initialParams={params}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </ActorQueryContext>
          </Provider>
        </SessionContext>
        <ToastHost />
      </ServicesContext>
    </SafeAreaProvider>,
  );

  return { navigation, onNavigate, server, services, session, store };
}
