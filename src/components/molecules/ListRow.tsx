import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Stack } from '../atoms/Layout';
import { RowTile } from '../atoms/RowTile';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The icon tile's tone. `error` also colours the title. */
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row has; null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row one choice of a group. */
  isChecked?: boolean;
}

/** A row of a `ListCard`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isChecked,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <RowTile icon={icon} tone={tone} /> : leading}
      <Stack gap="none" isFlexible>
        <Text variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {onPress && trailing === undefined ? (
        <Icon icon={ChevronRight} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
