import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Input } from '../../../components/atoms/Input';
import { Icon } from '../../../components/atoms/Icon';
import { IconButton } from '../../../components/atoms/IconButton';
import { MAX_QUERY_LENGTH } from '../../../domain/insights/search';
import {
  createStylesHook,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearQuery() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" size={18} />
      <Input
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton isPlain icon={X} accessibilityLabel={t('search.clear')} onPress={clearQuery} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.controlOff,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.option.fontFamily,
    fontSize: typography.option.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
