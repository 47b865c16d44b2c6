import { ExamBuilderScreen } from '../../screens/ExamBuilder';
import { ExamResultsScreen } from '../../screens/ExamResults';
import { ExamSimulatorScreen } from '../../screens/ExamSimulator';
import { MockExamIntroScreen } from '../../screens/MockExamIntro';
import { MockExamsScreen } from '../../screens/MockExams';
import { MODAL_OPTIONS, RootStack } from '../stack';

export type ExamParamList = {
  ExamBuilder: undefined;
  MockExams: undefined;
  MockExamIntro: { formatId: string };
  ExamSimulator: { examId: string };
  ExamResults: { examId: string };
};

export const examRoutes = (
  <>
    <RootStack.Screen name="ExamBuilder" component={ExamBuilderScreen} />
    <RootStack.Screen name="MockExams" component={MockExamsScreen} />
    <RootStack.Screen name="MockExamIntro" component={MockExamIntroScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="ExamSimulator" component={ExamSimulatorScreen} />
      <RootStack.Screen name="ExamResults" component={ExamResultsScreen} />
    </RootStack.Group>
  </>
);
