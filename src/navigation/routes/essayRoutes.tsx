export type EssayParamList = {
  Essays: undefined;
  EssayStart: { promptId: string };
  EssayEditor: { draftId: string };
  /** Saving the score removes the draft with `draftId`. A mock exam's essay has no draft. */
  EssayScoring: { promptId: string; text: string; elapsedSeconds: number; draftId?: string };
  EssayResult: { responseId: string };
};

export const essayRoutes = <></>;
