import type { NavigatorScreenParams } from '@react-navigation/native';

export type SeekerTabParams = {
  Home: undefined;
  Exhibitors: { fairId?: string; isSavedOnly?: boolean } | undefined;
  Messages: undefined;
  Points: { fairId?: string } | undefined;
};

export type StaffTabParams = {
  Reception: undefined;
  Attendees: undefined;
  ExitScanner: undefined;
  Gifts: undefined;
};

export type RecruiterTabParams = {
  BoothCode: undefined;
  Candidates: undefined;
  Messages: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;

  Account: undefined;
  NotificationSettings: undefined;
  Passkeys: undefined;
  Chat: { conversationId: string };

  SeekerTabs: NavigatorScreenParams<SeekerTabParams> | undefined;
  FairDetail: { fairId: string };
  Reserve: { fairId: string };
  CheckInCode: { fairId: string };
  CompanyDetail: { companyId: string; fairId?: string };
  BoothScanner: undefined;
  Exit: { fairId: string };
  Notifications: undefined;
  ProfileEdit: undefined;
  SharedProfiles: undefined;
  BlockedCompanies: undefined;
  DeleteAccount: undefined;

  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
  ManualExit: { reservationId: string };

  RecruiterTabs: NavigatorScreenParams<RecruiterTabParams> | undefined;
  CandidateDetail: { interviewId: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
