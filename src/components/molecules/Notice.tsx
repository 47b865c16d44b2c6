import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, sizes, spacing, type Tone, tones, useColors } from '../../theme';
import { Icon } from '../atoms/Icon';
import { LinkButton } from '../atoms/LinkButton';
import { Text } from '../atoms/Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon = Info, action }: NoticeProps) {
  const { color, surface } = tones[tone];
  const backgroundColor = useColors()[surface];
  const isNarrow = useIsNarrow();
  useAnnouncement(tone === 'error' || tone === 'warning' ? message : undefined);
  return (
    <View style={[styles.notice, !isNarrow && styles.row, { backgroundColor }]}>
      {!isNarrow && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        style={[styles.message, !isNarrow && styles.flexible]}
      >
        {message}
      </Text>
      {action && <LinkButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  message: { paddingVertical: spacing.sm + 2 },
});
