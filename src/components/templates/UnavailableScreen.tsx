import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../molecules/EmptyState';
import { Screen } from './Screen';

/** Stands in for a screen whose subject was removed, locked or could not be read. */
export function UnavailableScreen({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={Inbox}
        title={title}
        message={message}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
