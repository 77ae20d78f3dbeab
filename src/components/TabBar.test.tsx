import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import Screen from './Screen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabs() {
  render(
    <NavigationContainer>
      <Tab.Navigator tabBar={TabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="Discover"
          component={Screen}
          options={{ title: 'Discover' }}
        />
        <Tab.Screen
          name="Chats"
          component={Screen}
          options={{ title: 'Chats', tabBarBadge: 2 }}
        />
      </Tab.Navigator>
    </NavigationContainer>,
  );
}

test('the label of a tab includes its badge count', async () => {
  renderTabs();

  expect(await screen.findByLabelText('Chats, 2')).toBeOnTheScreen();
});

test('pressing a tab selects it', async () => {
  renderTabs();

  fireEvent.press(await screen.findByRole('tab', { name: /Chats/ }));

  expect(await screen.findByRole('tab', { name: /Chats/ })).toBeSelected();
});
