export type InsightParamList = { Search: undefined };

export const insightRoutes = <></>;
