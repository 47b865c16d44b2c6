import { useKeepAwake } from 'expo-keep-awake';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { EssayAssignment } from '../../../components/organisms/EssayAssignment';
import { Screen, useContentStyle } from '../../../components/templates/Screen';
import { UnavailableScreen } from '../../../components/templates/UnavailableScreen';
import { MS_PER_MINUTE } from '../../../domain/dates';
import { useToast } from '../../../hooks/useToast';
import type { ScreenProps } from '../../../navigation/types';
import { useColors } from '../../../theme';
import { useOpenEssayPrompt } from '../hooks/useEssayData';
import { DraftTimer } from './DraftTimer';
import { FinishButton } from './FinishButton';
import { ResponseInput } from './ResponseInput';
import { useDraftValue } from './useDraftValue';

const PANES = ['assignment', 'response'] as const;

type Pane = (typeof PANES)[number];

export function EssayEditorScreen({ navigation, route }: ScreenProps<'EssayEditor'>) {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const showToast = useToast();
  const contentStyle = useContentStyle();
  const backgroundColor = useColors().background;
  const promptId = useDraftValue(draftId, (draft) => draft.promptId);
  const prompt = useOpenEssayPrompt(promptId);
  const limitMs = prompt ? prompt.timeLimitMin * MS_PER_MINUTE : Infinity;
  const isTimerOnly = useDraftValue(draftId, (draft) => draft.isTimerOnly);
  const hasText = useDraftValue(draftId, (draft) => draft.text !== '');
  const isTimeUp = useDraftValue(draftId, (draft) => draft.elapsedMs >= limitMs);
  const [selectedPane, setSelectedPane] = useState<Pane>(hasText ? 'response' : 'assignment');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isTimeUp) showToast(t('essays.editor.timeUp'));
  }, [isTimeUp, showToast, t]);

  if (promptId === undefined) {
    return (
      <UnavailableScreen
        title={t('essays.draft.missingTitle')}
        message={t('essays.draft.missingMessage')}
      />
    );
  }

  function selectPane(pane: Pane): void {
    Keyboard.dismiss();
    setSelectedPane(pane);
  }

  const header = (
    <>
      <Row isSpread>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {prompt && <DraftTimer draftId={draftId} limitMs={limitMs} />}
        {prompt && <FinishButton draftId={draftId} />}
      </Row>
      {!prompt && <Notice tone="warning" message={t('essays.editor.unavailable')} />}
      {prompt && !isTimerOnly && (
        <SegmentedControl
          choices={PANES.map((pane) => ({ value: pane, label: t(`essays.editor.${pane}`) }))}
          value={selectedPane}
          onChange={selectPane}
        />
      )}
    </>
  );

  const isWriting = !isTimerOnly && (selectedPane === 'response' || !prompt);
  return (
    <Screen isScrollable={false} header={header}>
      {/* Both panes stay mounted, so that each keeps its scroll position. */}
      {prompt && (
        <View aria-hidden={isWriting} style={styles.pane}>
          <ScrollView contentContainerStyle={contentStyle}>
            {isTimerOnly && <Notice icon={Timer} message={t('essays.editor.timerOnlyHint')} />}
            <Text role="heading" variant="figure">
              {prompt.title}
            </Text>
            <EssayAssignment prompt={prompt} />
          </ScrollView>
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }, !isWriting && styles.hidden]}>
        <ResponseInput draftId={draftId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 }, hidden: { display: 'none' } });
