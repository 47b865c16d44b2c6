import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone, tones, useColors } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';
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
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon} color={color} size={18} />
      <Text
        aria-live="polite"
        variant="caption"
        weight="medium"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <LinkButton {...action} color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  message: { flex: 1, paddingVertical: spacing.sm + 2 },
});
