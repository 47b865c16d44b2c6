import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Stack } from '../../../components/atoms/Layout';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { OptionButton, type OptionState } from '../../../components/molecules/OptionButton';
import { QuestionPrompt } from '../../../components/organisms/QuestionPrompt';
import { useContentStyle } from '../../../components/templates/Screen';
import { type Question, TRUE_FALSE_OPTIONS } from '../../../domain/questions';
import { useAnswerText } from '../../../hooks/useAnswerText';
import { spacing } from '../../../theme';
import { Feedback } from './Feedback';

interface QuestionViewProps {
  question: Question;
  choice: string | undefined;
  onChoose: (option: string) => void;
}

export function QuestionView({ question, choice, onChoose }: QuestionViewProps) {
  const getAnswerText = useAnswerText();
  const contentStyle = useContentStyle({ hasFooter: true });
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { item, options, answer, proposedDefinition } = question;
  const isAnswered = choice !== undefined;

  function getOptionState(option: string): OptionState {
    if (isAnswered && option === answer) return 'correct';
    return option === choice ? 'wrong' : 'idle';
  }

  return (
    <TapGuard style={styles.fill}>
      <ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        <QuestionPrompt question={item} proposedDefinition={proposedDefinition} />
        <Stack gap="sm" style={styles.options}>
          {options.map((option, index) => (
            <OptionButton
              key={option}
              testID="option"
              index={index}
              text={getAnswerText(option, options === TRUE_FALSE_OPTIONS)}
              state={getOptionState(option)}
              disabled={isAnswered}
              onPress={() => onChoose(option)}
            />
          ))}
        </Stack>
        {isAnswered && (
          // A scroll view stops at its end, so this shows the feedback whole or from its top.
          <View
            onLayout={({ nativeEvent }) =>
              scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced })
            }
          >
            <Feedback question={question} isCorrect={choice === answer} />
          </View>
        )}
      </ScrollView>
    </TapGuard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, options: { paddingTop: spacing.xs } });
