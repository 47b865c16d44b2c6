import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/organisms/Dialog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface LeaveGuardProps {
  isTimed: boolean;
  /** If set, going back calls it and stays on the screen. */
  onBack?: () => void;
}

/** Asks before the close button or Android's back button leaves the exam. */
export function LeaveGuard({ isTimed, onBack }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => (onBack ? onBack() : setBlockedAction(data.action)));
  if (!blockedAction) return null;

  function leaveExam(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={t('exams.simulator.leaveTitle')}
      message={t(`exams.simulator.${isTimed ? 'leaveTimedMessage' : 'leaveMessage'}`)}
      actions={[{ label: t('exams.simulator.leave'), onPress: () => leaveExam(blockedAction) }]}
      dismissLabel={t('exams.simulator.keepWorking')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
