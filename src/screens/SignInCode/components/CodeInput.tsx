import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '../../../components/atoms/Input';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { CODE_LENGTH, extractCode } from '../../../domain/signIn';
import { createStylesHook, radii } from '../../../theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible field, so that paste, autofill and screen readers all work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.current,
            ]}
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </Row>
      {/* No `maxLength`: it would cut a pasted "123 456" before the space is removed. */}
      <Input
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlOff,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  current: { borderColor: colors.info, borderWidth: 2 },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorSurface },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineWidth: 0 },
}));
