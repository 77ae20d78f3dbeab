import { useGetMeQuery } from '../api/meApi';
import type { Account } from '../api/schema.generated';
import Screen from '../components/Screen';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { usePushNotifications } from '../hooks/usePushNotifications';
import QueryView from '../screens/shared/QueryView';
import SplashScreen from '../screens/shared/SplashScreen';
import BlockedAccountNavigator from './BlockedAccountNavigator';
import CandidateNavigator from './CandidateNavigator';
import GuardianNavigator from './GuardianNavigator';
import RoleNavigator from './RoleNavigator';
import StaffNavigator from './StaffNavigator';

export default function SignedInNavigator() {
  const meQuery = useGetMeQuery({});
  const hasFirstLoadFailed =
    meQuery.isError && meQuery.currentData === undefined;
  const view = (
    <QueryView query={meQuery} skeleton={<SplashScreen />}>
      {({ user }) => <AccountNavigator account={user} />}
    </QueryView>
  );

  // The offline and error views have no safe area or status bar style of their own.
  return hasFirstLoadFailed ? <Screen gutter="none">{view}</Screen> : view;
}

function AccountNavigator({ account }: { account: Account }) {
  useLanguageSync(account);
  usePushNotifications();

  if (account.status === 'blocked') {
    return <BlockedAccountNavigator />;
  }
  switch (account.role) {
    case null:
      return <RoleNavigator />;
    case 'candidate':
      return <CandidateNavigator />;
    case 'guardian':
      return <GuardianNavigator />;
    case 'staff':
      return <StaffNavigator />;
  }
}
