import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import type { ExamSession } from '../../../domain/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSummary } from '../../../hooks/useStores';

interface EssayRowProps {
  promptId: string;
  text: string;
  elapsedSeconds: number;
}

function EssayRow(essay: EssayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A response has no exam id. Its prompt and its time to the second identify it.
  const response = useSummary().essays.find(
    ({ promptId, elapsedSeconds }) =>
      promptId === essay.promptId && elapsedSeconds === essay.elapsedSeconds,
  );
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
            : navigation.navigate('EssayScoring', essay)
        }
      />
    </ListCard>
  );
}

/** Offers self-scoring for each essay of the exam. A blank one may have been written on paper. */
export function EssayRows({ session: { sections = [] } }: { session: ExamSession }) {
  return sections.map(({ essayPromptId, essayText = '', elapsedSeconds }, index) =>
    essayPromptId ? (
      <EssayRow
        key={index}
        promptId={essayPromptId}
        text={essayText}
        elapsedSeconds={elapsedSeconds}
      />
    ) : null,
  );
}
