import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useRuntime } from '../../hooks/useRuntime';
import { useCatalog } from '../../hooks/useStores';
import { Notice } from '../molecules/Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasContent = useCatalog().sets.length > 0;
  if (!isOffline || !hasContent) return null;
  return <Notice tone="neutral" icon={WifiOff} message={t('common.offline')} />;
}

export function WriteErrorBanner() {
  const { t } = useTranslation();
  const hasWriteError = useStore(useRuntime().database.health, (health) => health.hasWriteError);
  if (!hasWriteError) return null;
  return <Notice tone="error" icon={TriangleAlert} message={t('common.writeError')} />;
}
