import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Explanation } from '../../../components/molecules/Explanation';
import { AddToHardLink } from '../../../components/organisms/ItemActions';
import { type Question, TRUE_FALSE_OPTIONS } from '../../../domain/questions';
import { spacing } from '../../../theme';

export function Feedback({ question, isCorrect }: { question: Question; isCorrect: boolean }) {
  const { t } = useTranslation();
  const { item, proposedDefinition } = question;
  const wasDefinitionWrong = proposedDefinition !== undefined && proposedDefinition !== item.answer;
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text role="heading" variant="heading" color={isCorrect ? 'success' : 'error'}>
          {t(isCorrect ? 'practice.question.correct' : 'practice.question.wrong')}
        </Text>
        <AddToHardLink itemId={item.id} />
      </Row>
      {wasDefinitionWrong && (
        <Text weight="semibold">
          {t('practice.question.definition', { term: item.prompt, definition: item.answer })}
        </Text>
      )}
      {/* On a small phone the correct option has scrolled out of view. */}
      {!isCorrect && question.options !== TRUE_FALSE_OPTIONS && (
        <Text weight="semibold">
          {t('practice.question.correctAnswer', { answer: question.answer })}
        </Text>
      )}
      <Explanation item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: spacing.sm } });
