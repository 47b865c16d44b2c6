import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Button, type ButtonProps } from '../atoms/Button';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

interface DialogProps {
  title: string;
  message?: string;
  /** The main action first. A dismiss button follows them. */
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

/** A modal question. Render it only while it is open. */
export function Dialog({
  title,
  message,
  actions,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          {children}
          <Stack gap="sm" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              variant="ghost"
              label={dismissLabel ?? t('common.cancel')}
              onPress={onDismiss}
            />
          </Stack>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.flashcard,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { paddingTop: spacing.sm },
}));
