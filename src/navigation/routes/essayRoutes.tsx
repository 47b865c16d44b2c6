import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { EssayEditorScreen } from '../../screens/Essays/Editor';
import { EssayListScreen } from '../../screens/Essays/List';
import { EssayResultScreen } from '../../screens/Essays/Result';
import { EssayScoringScreen } from '../../screens/Essays/Scoring';
import { EssayStartScreen } from '../../screens/Essays/Start';
import { RootStack } from '../stack';

export type EssayParamList = {
  Essays: undefined;
  EssayStart: { promptId: string };
  EssayEditor: { draftId: string };
  /** Saving the score removes the draft with `draftId`. A mock exam's essay has `exam`. */
  EssayScoring: {
    promptId: string;
    text: string;
    elapsedSeconds: number;
    draftId?: string;
    exam?: { id: string; ownerId: string | null };
  };
  EssayResult: { responseId: string };
};

export const renderEssayRoutes = (modalOptions: NativeStackNavigationOptions) => (
  <>
    <RootStack.Screen name="Essays" component={EssayListScreen} />
    <RootStack.Screen name="EssayStart" component={EssayStartScreen} />
    <RootStack.Screen name="EssayEditor" component={EssayEditorScreen} />
    <RootStack.Screen name="EssayScoring" component={EssayScoringScreen} options={modalOptions} />
    <RootStack.Screen name="EssayResult" component={EssayResultScreen} />
  </>
);
