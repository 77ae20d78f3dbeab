import type { NavigatorScreenParams } from '@react-navigation/native';
import CandidateArea from '../screens/guardian/CandidateArea';
import RedeemInviteScreen from '../screens/guardian/RedeemInviteScreen';
import { accountScreens } from './accountScreens';
import GuardianTabs, { type GuardianTabParamList } from './GuardianTabs';
import { searchScreens } from './searchScreens';
import { screenOptions, Stack } from './Stack';
import type { ScreenProps, SearchScreenParams } from './types';

export type GuardianParamList = {
  GuardianTabs: NavigatorScreenParams<GuardianTabParamList> | undefined;
  RedeemInvite: undefined;
  CandidateArea: { profileId: string } & SearchScreenParams;
};

export default function GuardianNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="GuardianTabs" component={GuardianTabs} />
      <Stack.Screen name="RedeemInvite" component={RedeemInviteScreen} />
      {/* One route per candidate, so that no open screen passes from one to another. */}
      <Stack.Screen
        name="CandidateArea"
        component={CandidateAreaNavigator}
        getId={({ params }) => params.profileId}
      />
      {accountScreens}
    </Stack.Navigator>
  );
}

function CandidateAreaNavigator({
  navigation,
  route,
}: ScreenProps<'CandidateArea'>) {
  return (
    <CandidateArea
      profileId={route.params.profileId}
      onClose={() => navigation.popTo('GuardianTabs', { screen: 'Family' })}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {searchScreens}
      </Stack.Navigator>
    </CandidateArea>
  );
}
