import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../atoms/Button';
import { IconTile } from '../atoms/IconTile';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty or error state, centred in the free space. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const isNarrow = useIsNarrow();
  return (
    <Stack gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? 48 : 88} />
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="question" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 288 },
  action: { minWidth: 160 },
});
