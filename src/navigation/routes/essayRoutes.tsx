export type EssayParamList = { Essays: undefined };

export const essayRoutes = <></>;
