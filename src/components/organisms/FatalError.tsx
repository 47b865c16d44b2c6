import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { createStylesHook } from '../../theme';
import { EmptyState } from '../molecules/EmptyState';

interface FatalErrorProps {
  kind: 'crash' | 'launchError';
  onRetry: () => void;
}

/** Fills the window when the app cannot be shown. It needs neither the stores nor navigation. */
export function FatalError({ kind, onRetry }: FatalErrorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => {
    void BootSplash.hide();
  }, []);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
        action={{ label: t('common.crash.action'), icon: RefreshCw, onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
