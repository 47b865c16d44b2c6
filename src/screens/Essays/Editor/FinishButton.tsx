import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Dialog } from '../../../components/organisms/Dialog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { radii, sizes } from '../../../theme';
import { useDraftValue } from './useDraftValue';

/** The window width, at a font scale of 1, that the header needs for the button's label. */
const MIN_LABELED_WIDTH = 280;

/** Leads to self-scoring. The draft stays until its score is saved. */
export function FinishButton({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { essayDrafts } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlank = useDraftValue(draftId, (draft) => !draft.isTimerOnly && !draft.text.trim());
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabel = width / fontScale >= MIN_LABELED_WIDTH;
  const label = t('essays.editor.finish');

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function openScoring(): void {
    setIsConfirming(false);
    const draft = essayDrafts.findDraft(draftId);
    if (!draft) return;
    const { promptId, text, elapsedMs } = draft;
    const elapsedSeconds = Math.round(elapsedMs / 1000);
    navigation.replace('EssayScoring', { promptId, text, elapsedSeconds, draftId });
  }

  return (
    <>
      {hasRoomForLabel ? (
        <Button label={label} onPress={requestConfirmation} style={styles.button} />
      ) : (
        <IconButton icon={Check} accessibilityLabel={label} onPress={requestConfirmation} />
      )}
      {isConfirming && (
        <Dialog
          title={t('essays.editor.finishTitle')}
          message={t(isBlank ? 'essays.editor.finishEmptyMessage' : 'essays.editor.finishMessage')}
          actions={[{ label: t('essays.editor.confirmFinish'), onPress: openScoring }]}
          dismissLabel={t('essays.editor.keepWriting')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexShrink: 1, borderRadius: radii.pill },
});
