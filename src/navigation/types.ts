import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DocumentSlug } from '../api/schema.generated';
import type { ProfileStep } from '../constants/profileSteps';
import type { AuthParamList } from './AuthNavigator';
import type { BlockedAccountParamList } from './BlockedAccountNavigator';
import type { GuardianParamList } from './GuardianNavigator';
import type { RoleParamList } from './RoleNavigator';
import type { StaffParamList } from './StaffNavigator';

export type InterestsTabParamList = {
  Received: undefined;
  Sent: undefined;
  Accepted: undefined;
};

export type CandidateTabParamList = {
  Discover: undefined;
  Shortlist: undefined;
  Interests: NavigatorScreenParams<InterestsTabParamList> | undefined;
  Chats: undefined;
  Profile: undefined;
};

/** The screens of every signed-in account. */
type AccountParamList = {
  Settings: undefined;
  NotificationSettings: undefined;
  Outbox: undefined;
  Help: undefined;
  Document: { slug: DocumentSlug };
  DeleteAccount: undefined;
};

/** The screens that a candidate and their guardians share. */
type SearchParamList = {
  Tabs: NavigatorScreenParams<CandidateTabParamList> | undefined;
  ProfileDetail: { profileId: string };
  ProfilePreview: undefined;
  Chat: { interestId: string };
  EditProfile: undefined;
  EditProfileStep: { step: ProfileStep };
  Photos: undefined;
};

type CandidateParamList = {
  ProfileSetup: undefined;
  Verification: undefined;
  Notifications: undefined;
  Privacy: undefined;
  BlockedMembers: undefined;
  GuardianLink: undefined;
  GuardianActivity: undefined;
  Premium: undefined;
};

export type SearchScreenParams = NavigatorScreenParams<SearchParamList>;

export type StackParamList = AuthParamList &
  RoleParamList &
  BlockedAccountParamList &
  AccountParamList &
  SearchParamList &
  CandidateParamList &
  GuardianParamList &
  StaffParamList;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
