export type ExamParamList = { ExamBuilder: undefined };

export const examRoutes = <></>;
