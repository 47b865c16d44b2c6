import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { ExamBuilderScreen } from '../../screens/ExamBuilder';
import { ExamResultsScreen } from '../../screens/ExamResults';
import { ExamSimulatorScreen } from '../../screens/ExamSimulator';
import { MockExamIntroScreen } from '../../screens/MockExamIntro';
import { MockExamsScreen } from '../../screens/MockExams';
import { RootStack } from '../stack';

export type ExamParamList = {
  ExamBuilder: undefined;
  MockExams: undefined;
  MockExamIntro: { formatId: string };
  ExamSimulator: { examId: string };
  ExamResults: { examId: string };
};

export const renderExamRoutes = (modalOptions: NativeStackNavigationOptions) => (
  <>
    <RootStack.Screen name="ExamBuilder" component={ExamBuilderScreen} />
    <RootStack.Screen name="MockExams" component={MockExamsScreen} />
    <RootStack.Screen name="MockExamIntro" component={MockExamIntroScreen} />
    <RootStack.Group screenOptions={modalOptions}>
      <RootStack.Screen name="ExamSimulator" component={ExamSimulatorScreen} />
      <RootStack.Screen name="ExamResults" component={ExamResultsScreen} />
    </RootStack.Group>
  </>
);
