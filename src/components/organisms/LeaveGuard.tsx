import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Dialog } from './Dialog';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  leaveLabel: string;
  stayLabel: string;
  /** Whether leaving keeps the learner's work. */
  isSaved?: boolean;
  /** If set, going back calls it and stays on the screen. */
  onBack?: () => void;
}

/** While `isActive`, asks before a button, a swipe or Android's back button closes the screen. */
export function LeaveGuard({
  isActive,
  title,
  message,
  leaveLabel,
  stayLabel,
  isSaved,
  onBack,
}: LeaveGuardProps) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => (onBack ? onBack() : setBlockedAction(data.action)));

  if (!blockedAction) return null;
  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }
  return (
    <Dialog
      title={title}
      message={message}
      actions={[
        {
          label: leaveLabel,
          variant: isSaved ? 'primary' : 'danger',
          onPress: () => leaveScreen(blockedAction),
        },
      ]}
      dismissLabel={stayLabel}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
