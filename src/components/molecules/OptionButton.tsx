import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing, useColors } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

const STATE_COLORS = {
  idle: {
    surface: 'surface',
    border: 'border',
    text: 'text',
    mark: 'progressTrack',
    onMark: 'text',
  },
  selected: {
    surface: 'infoSurface',
    border: 'info',
    text: 'text',
    mark: 'info',
    onMark: 'surface',
  },
  crossedOut: {
    surface: 'surface',
    border: 'border',
    text: 'textMuted',
    mark: 'progressTrack',
    onMark: 'textMuted',
  },
  correct: {
    surface: 'successSurface',
    border: 'success',
    text: 'success',
    mark: 'success',
    onMark: 'surface',
  },
  wrong: {
    surface: 'errorSurface',
    border: 'error',
    text: 'error',
    mark: 'error',
    onMark: 'surface',
  },
} satisfies Record<string, Record<string, ColorName>>;

export type OptionState = keyof typeof STATE_COLORS;

interface OptionButtonProps extends TouchableProps {
  index: number;
  text: string;
  state: OptionState;
}

export function OptionButton({ index, text, state, ...props }: OptionButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { surface, border, text: textColor, mark, onMark } = STATE_COLORS[state];
  const isGraded = state === 'correct' || state === 'wrong';
  return (
    <Touchable
      aria-label={isGraded ? t(`practice.question.${state}Option`, { option: text }) : text}
      {...props}
      style={[styles.option, { backgroundColor: colors[surface], borderColor: colors[border] }]}
    >
      <View style={[styles.mark, { backgroundColor: colors[mark] }]}>
        {isGraded ? (
          <Icon icon={state === 'correct' ? Check : X} color={onMark} size={16} strokeWidth={2.5} />
        ) : (
          <Text variant="badge" color={onMark} maxFontSizeMultiplier={1.4}>
            {String.fromCharCode('A'.charCodeAt(0) + index)}
          </Text>
        )}
      </View>
      <Text
        variant="option"
        color={textColor}
        style={[styles.text, state === 'crossedOut' && styles.crossedOut]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  crossedOut: { textDecorationLine: 'line-through' },
});
