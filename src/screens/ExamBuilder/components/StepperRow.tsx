import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../../components/atoms/IconButton';
import { Input } from '../../../components/atoms/Input';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { FieldNote } from '../../../components/molecules/FieldNote';
import { type IntegerRange, parseInRange } from '../../../domain/exams/customExam';
import { createStylesHook, radii, sizes, spacing, typography } from '../../../theme';

interface StepperRowProps {
  label: string;
  hint: string;
  text: string;
  range: IntegerRange;
  onChangeText: (text: string) => void;
  /** Shown below the controls. */
  children?: ReactNode;
}

const STEP = 5;
const INPUT_WIDTH = 52;

/** A whole number that is typed, or stepped to the next multiple of 5. */
export function StepperRow({ label, hint, text, range, onChangeText, children }: StepperRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isValid = parseInRange(text, range) !== null;
  const value = Number(text) || 0;

  function setValue(next: number) {
    onChangeText(String(Math.min(Math.max(next, range.min), range.max)));
  }

  return (
    <Stack gap="sm" style={styles.row}>
      <Row isSpread isWrapping>
        <Stack gap="none">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </Stack>
        <Row gap="xs">
          <IconButton
            icon={Minus}
            accessibilityLabel={t('exams.builder.decrease', { label })}
            isDisabled={value <= range.min}
            onPress={() => setValue((Math.ceil(value / STEP) - 1) * STEP)}
          />
          <Input
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={String(range.max).length}
            value={text}
            onChangeText={onChangeText}
            style={[
              styles.input,
              { width: INPUT_WIDTH * Math.max(fontScale, 1) },
              !isValid && styles.invalid,
            ]}
          />
          <IconButton
            icon={Plus}
            accessibilityLabel={t('exams.builder.increase', { label })}
            isDisabled={value >= range.max}
            onPress={() => setValue((Math.floor(value / STEP) + 1) * STEP)}
          />
        </Row>
      </Row>
      <FieldNote error={isValid ? undefined : t('exams.builder.outOfRange', { ...range })} />
      {children}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: spacing.md },
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  invalid: { color: colors.error, backgroundColor: colors.errorSurface },
}));
