import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/atoms/Text';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { TextField } from '../../../components/molecules/TextField';
import { EssayAssignment } from '../../../components/organisms/EssayAssignment';
import { MAX_ESSAY_LENGTH } from '../../../domain/essays/drafts';
import { getEssayText } from '../../../domain/exams/runningExam';
import type { EssayPrompt } from '../../../domain/types';
import { useRunningExam } from '../../../hooks/useExams';
import { useRuntime } from '../../../hooks/useRuntime';
import { contentColumn, spacing } from '../../../theme';
import { PageScrollView } from './PageScrollView';

const TAB_NAMES = ['assignment', 'answer'] as const;

function EssayField() {
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  return (
    <TextField
      multiline
      label={t('exams.essayPage.label')}
      hint={t('exams.essayPage.hint')}
      maxLength={MAX_ESSAY_LENGTH}
      value={useRunningExam(getEssayText)}
      onChangeText={(text) => examRunner.setEssayText(text)}
      style={styles.field}
    />
  );
}

export function EssayPage({ prompt }: { prompt: EssayPrompt }) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('assignment');
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          choices={TAB_NAMES.map((name) => ({ value: name, label: t(`exams.essayPage.${name}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      {/* Hidden rather than unmounted, so that it keeps its scroll position. */}
      <PageScrollView tabIndex={0} style={tabName !== 'assignment' && styles.hidden}>
        <Text role="heading" variant="question">
          {prompt.title}
        </Text>
        <EssayAssignment prompt={prompt} />
      </PageScrollView>
      {tabName === 'answer' && (
        <PageScrollView>
          <EssayField />
        </PageScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { ...contentColumn, paddingTop: spacing.md },
  hidden: { display: 'none' },
  field: { minHeight: 320 },
});
