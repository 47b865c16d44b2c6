import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FixedView } from '../../../components/atoms/FixedView';
import { Row, Stack } from '../../../components/atoms/Layout';
import { LinkButton } from '../../../components/atoms/LinkButton';
import { Text } from '../../../components/atoms/Text';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { EssayAssignment } from '../../../components/organisms/EssayAssignment';
import { EssayInput } from '../../../components/organisms/EssayInput';
import { getEssayText } from '../../../domain/exams/runningExam';
import type { EssayPrompt } from '../../../domain/types';
import { useRunningExam } from '../../../hooks/useExams';
import { useRuntime } from '../../../hooks/useRuntime';
import { contentColumn, spacing } from '../../../theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { PageScrollView } from './PageScrollView';

const TAB_NAMES = ['assignment', 'response'] as const;

function EssayField() {
  const { examRunner } = useRuntime();
  const text = useRunningExam(getEssayText) ?? '';
  return <EssayInput text={text} onChangeText={(nextText) => examRunner.setEssayText(nextText)} />;
}

export function EssayPage({ prompt }: { prompt: EssayPrompt }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('assignment');
  return (
    <>
      <FixedView style={styles.tabs}>
        <Row gap="md">
          <Stack isFlexible>
            <SegmentedControl
              choices={TAB_NAMES.map((name) => ({
                value: name,
                label: t(`essays.editor.${name}`),
              }))}
              value={tabName}
              onChange={setTabName}
            />
          </Stack>
          {isKeyboardVisible && (
            <LinkButton label={t('common.done')} onPress={() => Keyboard.dismiss()} />
          )}
        </Row>
      </FixedView>
      {/* Hidden rather than unmounted, so that it keeps its scroll position. */}
      <PageScrollView style={tabName !== 'assignment' && styles.hidden}>
        <Text role="heading" variant="question">
          {prompt.title}
        </Text>
        <EssayAssignment prompt={prompt} />
      </PageScrollView>
      {tabName === 'response' && <EssayField />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { ...contentColumn, paddingTop: spacing.md, paddingBottom: spacing.xs },
  hidden: { display: 'none' },
});
