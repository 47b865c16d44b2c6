import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { useContentStyle } from '../../../components/templates/Screen';
import { countWords, MAX_ESSAY_LENGTH } from '../../../domain/essays/drafts';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createStylesHook,
  radii,
  spacing,
  typography,
  useColors,
  usePaletteName,
} from '../../../theme';
import { useDraftValue } from './useDraftValue';

/** Fills the space above the keyboard, and saves every change to the draft. */
export function ResponseInput({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const paletteName = usePaletteName();
  const contentStyle = useContentStyle();
  const { essayDrafts, database } = useRuntime();
  const text = useDraftValue(draftId, (draft) => draft.text) ?? '';
  const hasWriteError = useStore(database.health, (health) => health.hasWriteError);
  const isAtLimit = text.length >= MAX_ESSAY_LENGTH;
  return (
    <View style={[contentStyle, styles.container]}>
      <TextInput
        multiline
        aria-label={t('essays.editor.response')}
        placeholder={t('essays.editor.placeholder')}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={paletteName === 'light' ? 'light' : 'dark'}
        maxFontSizeMultiplier={2}
        maxLength={MAX_ESSAY_LENGTH}
        value={text}
        onChangeText={(nextText) => essayDrafts.updateDraft(draftId, { text: nextText })}
        style={styles.input}
      />
      <Row isSpread isWrapping gap="xs">
        <Text variant="caption" weight="semibold" color={isAtLimit ? 'error' : 'text'}>
          {isAtLimit
            ? t('essays.editor.lengthLimit', { count: MAX_ESSAY_LENGTH })
            : t('essays.words', { count: countWords(text) })}
        </Text>
        <Text variant="caption" color={hasWriteError ? 'error' : 'textMuted'}>
          {t(hasWriteError ? 'essays.editor.notSaved' : 'essays.editor.saved')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, gap: spacing.sm },
  input: {
    ...typography.option,
    lineHeight: 24,
    flex: 1,
    padding: spacing.lg,
    paddingTop: spacing.lg,
    textAlignVertical: 'top',
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.controlOff,
    borderWidth: 1,
    borderRadius: radii.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
