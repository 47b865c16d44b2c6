import Crown from 'lucide-react-native/icons/crown';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRestorePurchase } from '../../../hooks/useRestorePurchase';
import { useHasPremium } from '../../../hooks/useStores';
import { AccountRow, GuestRow } from './AccountRow';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const hasPremium = useHasPremium();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  return (
    <ListCard>
      {account ? <AccountRow account={account} /> : <GuestRow />}
      <ListRow
        icon={Crown}
        tone="warning"
        title={t(hasPremium ? 'settings.hasPremium' : 'settings.getPremium')}
        subtitle={t(hasPremium ? 'settings.hasPremiumHint' : 'settings.getPremiumHint')}
        onPress={hasPremium ? undefined : () => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={RefreshCw}
        tone="warning"
        title={t('settings.restore')}
        subtitle={t(isRestoring ? 'settings.restoring' : 'settings.restoreHint')}
        trailing={null}
        onPress={isRestoring ? undefined : restorePurchase}
      />
    </ListCard>
  );
}
