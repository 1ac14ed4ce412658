import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PostKind, QuizResult } from '@voicematch/protocol';

export type TabRoutes = {
  Match: undefined;
  Board: { kind: PostKind } | undefined;
  Friends: undefined;
  Profile: undefined;
};

/** Every stack screen and its parameters. Each group's navigator lists its own. */
export type StackRoutes = {
  // Signed out
  Welcome: undefined;
  SignIn: undefined;
  Recover: { username: string };

  // Registering
  AgeAndTerms: undefined;
  ProfileSetup: undefined;
  FirstQuiz: undefined;
  FirstResult: undefined;

  // Profile and quiz
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditProfile: undefined;
  RetakeQuiz: undefined;
  QuizResult: { result: QuizResult; caption?: string };
  PastResults: undefined;

  // Calls
  RecentCalls: undefined;

  // Board, friends and chat
  Thread: { id: string };
  Compose: { kind: PostKind };
  Chat: { userId: string };
  Notifications: undefined;

  // Safety and premium
  Premium: undefined;
  Blocked: undefined;
  Encounters: undefined;
  Reports: undefined;
  Report: { id: string };
  FindCase: undefined;

  // Account
  NewTerms: undefined;
  TermsReceipt: undefined;
  TermsText: { version: string };
  DownloadData: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This types `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}
