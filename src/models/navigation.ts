import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentId } from './document';
import type { QueueId } from './moderation';
import type { PaywallReason } from './premium';

export type TabParamList = {
  Map: undefined;
  Nearby: undefined;
  Trips: undefined;
  Saved: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Disclaimer: undefined;
  LocationSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CaseDetail: { caseId: string };
  Comments: { caseId: string };
  BlockedUsers: undefined;
  ReportCase: { caseId: string };
  SubmitCase: undefined;
  Submissions: undefined;
  EditSubmission: { caseId: string };
  Moderation: undefined;
  ModerationQueue: { queueId: QueueId };
  CaseReview: { caseId: string };
  EditCase: { caseId: string };
  CompleteDraft: { draftId: string };
  TripDetail: { tripId: string };
  AddStop: { tripId: string };
  Surprise: undefined;
  Paywall: { reason?: PaywallReason };
  SignIn: undefined;
  Achievements: undefined;
  Settings: undefined;
  Downloads: undefined;
  Document: { documentId: DocumentId };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
