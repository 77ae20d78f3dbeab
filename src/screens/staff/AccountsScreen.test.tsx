import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildStaffAccount } from '../../../test-support/factories/staff';
import { buildErrorResult } from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import AccountsScreen from './AccountsScreen';

const LOOKUP_ROUTE = 'POST /staff/accounts/lookup';
const EMAIL_ADDRESS = 'kamran@example.com';

const Tab = createBottomTabNavigator();

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Accounts" component={AccountsScreen} />
      <Tab.Screen name="Reports">{() => <View />}</Tab.Screen>
    </Tab.Navigator>
  );
}

function enterIdentifier(text) {
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), text);
}

async function findAccount(text, result = { account: buildStaffAccount() }) {
  const { server } = await renderScreen(AccountsScreen, {
    routes: { [LOOKUP_ROUTE]: result },
  });
  enterIdentifier(text);
  await pressButton('Search');
  return server;
}

test.each([
  ['786kamran@example.com', undefined],
  ['+44 7700 900123', undefined],
  ['(202) 555-0123', 'US'],
  ['٢٠٢٥٥٥٠١٢٣', 'US'],
])('sends %s in the body with the country %s', async (text, country) => {
  const server = await findAccount(text);

  expect(server.listRequests(LOOKUP_ROUTE)[0].data).toEqual({
    phoneOrEmail: text,
    country,
  });
});

test('shows a field error', async () => {
  const { error } = buildErrorResult('invalid_email', 'Enter an address.');

  await findAccount(
    'kamran',
    buildErrorResult('invalid_input', '', { validationErrors: [error] }),
  );

  expect(await screen.findByText('Enter an address.')).toBeOnTheScreen();
});

test('shows the empty state when no account matches', async () => {
  await findAccount(EMAIL_ADDRESS, { account: null });

  expect(await screen.findByText('No account found')).toBeOnTheScreen();
});

test('editing the field clears the result', async () => {
  await findAccount(EMAIL_ADDRESS);
  await screen.findByText('Block account');

  enterIdentifier('kamran');

  expect(screen.queryByText('Block account')).toBeNull();
});

test.each([
  ['Block', 'active', 'blocked', 'Blocked'],
  ['Unblock', 'blocked', 'active', 'Active'],
])('%s updates the card', async (label, status, nextStatus, expectedText) => {
  const server = await findAccount(EMAIL_ADDRESS, {
    account: buildStaffAccount({ status }),
  });
  server.routes[`POST /staff/accounts/user-kamran/${label.toLowerCase()}`] =
    buildStaffAccount({ status: nextStatus });
  await pressButton(`${label} account`);

  await pressButton(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('returning to the tab refetches the account', async () => {
  const { server } = await renderScreen(Tabs, {
    routes: { [LOOKUP_ROUTE]: { account: buildStaffAccount() } },
  });
  enterIdentifier(EMAIL_ADDRESS);
  await pressButton('Search');
  await pressButton(/Reports/);
  server.routes[LOOKUP_ROUTE] = {
    account: buildStaffAccount({ status: 'blocked' }),
  };

  await pressButton(/Accounts/);

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('a staff account offers no block', async () => {
  const account = buildStaffAccount({
    role: 'staff',
    profile: null,
    canChangeStatus: false,
  });

  await findAccount(EMAIL_ADDRESS, { account });

  expect(await screen.findByText('Staff')).toBeOnTheScreen();
  expect(screen.queryByText('Block account')).toBeNull();
});
