import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Screen } from '../../../components/templates/Screen';
import { toPercent } from '../../../domain/mastery';
import {
  buildMultipleChoiceQuestion,
  buildTrueFalseQuestion,
  type Question,
} from '../../../domain/questions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLatestState } from '../../../hooks/useLatestState';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCatalog } from '../../../hooks/useStores';
import { RoundHeader } from '../components/RoundHeader';
import type { RoundProps } from '../types';
import { QuestionView } from './QuestionView';

const QUESTION_BUILDERS = { mcq: buildMultipleChoiceQuestion, tf: buildTrueFalseQuestion };

export function QuizRound({ mode, items, onFinish }: RoundProps & { mode: 'mcq' | 'tf' }) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const catalog = useCatalog();
  const [questions] = useState(() =>
    items.map((item) => QUESTION_BUILDERS[mode](catalog, item, Math.random)),
  );
  const [index, setIndex] = useState(0);
  const [{ choices }, choiceStore] = useLatestState(() => ({ choices: [] as string[] }));
  const question = questions[index] as Question;
  const isLast = index === questions.length - 1;
  useAnnouncement(question.item.prompt);

  function chooseOption(option: string) {
    if (choiceStore.getState().choices.length > index) return;
    const correct = option === question.answer;
    choiceStore.setState({ choices: [...choices, option] });
    recorder.recordAnswer({ itemId: question.item.id, mode, correct });
    AccessibilityInfo.announceForAccessibility(
      correct
        ? t('practice.question.correct')
        : t('practice.question.wrongAnnouncement', { answer: question.answer }),
    );
  }

  function finishRound() {
    const missedItems = questions
      .filter(({ answer }, position) => choices[position] !== answer)
      .map(({ item }) => item);
    const correctCount = questions.length - missedItems.length;
    const score = t('common.percent', { value: toPercent(correctCount, questions.length) });
    onFinish({
      missedItems,
      figures: [
        { label: t('practice.summary.score'), value: score },
        { label: t('practice.summary.correct'), value: correctCount },
        { label: t('practice.summary.missed'), value: missedItems.length },
      ],
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <RoundHeader
          title={t('practice.question.position', { number: index + 1, total: questions.length })}
          progress={choices.length / questions.length}
          itemId={question.item.id}
        />
      }
      footer={
        <Button
          label={t(isLast ? 'practice.question.finish' : 'common.next')}
          isDisabled={choices.length === index}
          onPress={isLast ? finishRound : () => setIndex(index + 1)}
        />
      }
    >
      <QuestionView
        key={index}
        question={question}
        choice={choices[index]}
        onChoose={chooseOption}
      />
    </Screen>
  );
}
