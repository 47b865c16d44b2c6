import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Paragraphs } from '../../../components/molecules/Paragraphs';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { sizes } from '../../../theme';

interface AnswerComparisonProps {
  /** Undefined if the assignment is locked or was removed. */
  modelAnswer: string | undefined;
  /** Empty if the learner wrote elsewhere. */
  responseText: string;
}

/** The model answer and the learner's response: in two columns if they fit, else one at a time. */
export function AnswerComparison({ modelAnswer = '', responseText }: AnswerComparisonProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const answers = [
    { label: t('essays.scoring.modelAnswer'), text: modelAnswer },
    { label: t('essays.editor.response'), text: responseText },
  ].filter(({ text }) => text.trim() !== '');

  if (answers.length < 2 || width / fontScale >= sizes.maxContentWidth) {
    return (
      <Row gap="md" style={styles.columns}>
        {answers.map(({ label, text }) => (
          <Stack key={label} isFlexible>
            <SectionHeading title={label} />
            <Card>
              <Paragraphs text={text} />
            </Card>
          </Stack>
        ))}
      </Row>
    );
  }
  return (
    <>
      <SegmentedControl
        choices={answers.map(({ label }, index) => ({ value: index, label }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <Card>
        <Paragraphs text={answers[selectedIndex]?.text ?? ''} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
