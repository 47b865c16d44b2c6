import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Screen } from '../../../components/templates/Screen';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ReportReceipt({ outcome }: { outcome: 'sent' | 'queued' | 'rateLimited' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`report.outcomes.${outcome}.title`);
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <TapGuard>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </TapGuard>
      }
    >
      <EmptyState
        icon={outcome === 'sent' ? CircleCheck : Clock}
        tone={outcome === 'sent' ? 'success' : 'info'}
        title={title}
        message={t(`report.outcomes.${outcome}.message`)}
      />
    </Screen>
  );
}
