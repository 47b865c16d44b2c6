import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StudyMode } from '../domain/types';
import type { AccountParamList } from './routes/accountRoutes';
import type { EssayParamList } from './routes/essayRoutes';
import type { ExamParamList } from './routes/examRoutes';
import type { InsightParamList } from './routes/insightRoutes';

export type TabParamList = {
  Study: undefined;
  Exams: undefined;
  Hard: undefined;
  Progress: undefined;
  Settings: undefined;
};

export interface PracticeParams {
  mode: StudyMode;
  /** Split into rounds. Locked and removed items are left out. */
  itemIds: string[];
  /** The set whose mastery the summary shows; without it, the mastery of `itemIds`. */
  setId?: string;
  /** Keeps the order of `itemIds`, where hard and unseen items would otherwise come first. */
  isOrdered?: boolean;
}

type DestinationParamList = AccountParamList &
  EssayParamList &
  ExamParamList &
  InsightParamList & {
    SetDetail: { setId: string };
    Practice: PracticeParams;
  };

/** A screen with its parameters, such as where the Paywall leads after a purchase. */
export type Destination = {
  [Name in keyof DestinationParamList]: { name: Name; params: DestinationParamList[Name] };
}[keyof DestinationParamList];

export type RootParamList = DestinationParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StudyGoal: undefined;
  Paywall: { destination?: Destination } | undefined;
  /** Without `itemId`, a support message. */
  Report: { itemId?: string } | undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
