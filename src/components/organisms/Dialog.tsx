import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { createStylesHook, MAX_FONT_SCALE, MaxFontScaleContext, radii, spacing } from '../../theme';
import { Button, type ButtonProps } from '../atoms/Button';
import { FixedView } from '../atoms/FixedView';
import { TapGuard } from '../atoms/TapGuard';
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
        <View style={styles.dialog}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
              <Text role="heading" variant="figure">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
              {children}
            </ScrollView>
          </MaxFontScaleContext>
          <FixedView>
            <TapGuard style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button
                variant={actions.length > 0 ? 'ghost' : 'secondary'}
                label={dismissLabel ?? t('common.cancel')}
                onPress={onDismiss}
              />
            </TapGuard>
          </FixedView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 56,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.flashcard,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
}));
