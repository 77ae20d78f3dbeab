import ReportReviewScreen from '../screens/staff/ReportReviewScreen';
import VerificationReviewScreen from '../screens/staff/VerificationReviewScreen';
import { accountScreens } from './accountScreens';
import { screenOptions, Stack } from './Stack';
import StaffTabs from './StaffTabs';

export type StaffParamList = {
  StaffTabs: undefined;
  VerificationReview: { submissionId: string };
  ReportReview: { reportId: string };
};

export default function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen
        name="VerificationReview"
        component={VerificationReviewScreen}
      />
      <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
