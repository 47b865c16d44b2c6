import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import type { ExamSession } from '../../../domain/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSummary } from '../../../hooks/useStores';

interface EssayRowProps {
  examId: string;
  promptId: string;
  text: string;
  elapsedSeconds: number;
}

function EssayRow({ examId, ...essay }: EssayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recorder } = useRuntime();
  const response = useSummary().essays.find(
    ({ examSessionId, promptId }) => examSessionId === examId && promptId === essay.promptId,
  );

  async function openScoring(): Promise<void> {
    const ownerId = await recorder.findExamOwnerId(examId);
    navigation.navigate('EssayScoring', { ...essay, exam: { id: examId, ownerId } });
  }

  return (
    <ListCard>
      <ListRow
        icon={PenLine}
        tone="accent"
        title={t(`exams.results.${response ? 'seeEssayScore' : 'scoreEssay'}`)}
        subtitle={t('exams.results.essayHint')}
        onPress={() =>
          response
            ? navigation.navigate('EssayResult', { responseId: response.id })
            : void openScoring()
        }
      />
    </ListCard>
  );
}

/** Offers self-scoring for each essay of the exam. A blank one may have been written on paper. */
export function EssayRows({ session: { id, sections = [] } }: { session: ExamSession }) {
  return sections.map(({ essayPromptId, essayText = '', elapsedSeconds }, index) =>
    essayPromptId ? (
      <EssayRow
        key={index}
        examId={id}
        promptId={essayPromptId}
        text={essayText}
        elapsedSeconds={elapsedSeconds}
      />
    ) : null,
  );
}
