import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { countWords, MAX_ESSAY_LENGTH } from '../../domain/essays/drafts';
import { useRuntime } from '../../hooks/useRuntime';
import { createStylesHook, radii, spacing, typography } from '../../theme';
import { FixedView } from '../atoms/FixedView';
import { Input } from '../atoms/Input';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { useContentStyle } from '../templates/Screen';

interface EssayInputProps {
  text: string;
  /** Must save `text`. */
  onChangeText: (text: string) => void;
}

/** Fills the space above the keyboard, with a word count and the state of the save. */
export function EssayInput({ text, onChangeText }: EssayInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { database } = useRuntime();
  const hasWriteError = useStore(database.health, (health) => health.hasWriteError);
  const isAtLimit = text.length >= MAX_ESSAY_LENGTH;
  return (
    <View style={[contentStyle, styles.container]}>
      <Input
        multiline
        aria-label={t('essays.editor.response')}
        placeholder={t('essays.editor.placeholder')}
        maxLength={MAX_ESSAY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <FixedView>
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
      </FixedView>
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
