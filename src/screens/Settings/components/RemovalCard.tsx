import { uuidv7 } from 'uuidv7';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { RemovalDialog } from './RemovalDialog';

function ResetDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { accounts, session } = useRuntime();
  const showToast = useToast();
  const [resetId] = useState(() => uuidv7());
  const [{ account, visibleUserId }] = useState(session.getState);

  async function resetProgress(): Promise<void> {
    await accounts.service.resetProgress(resetId);
    showToast(t('settings.reset.done'), 'success');
  }

  return (
    <RemovalDialog
      title={t('settings.reset.title')}
      removedText={t(`settings.reset.${account ? 'removedForAccount' : 'removedForGuest'}`)}
      keptText={t('settings.reset.kept')}
      note={!account && visibleUserId ? t('settings.reset.hiddenAccount') : undefined}
      confirmLabel={t('settings.reset.confirm')}
      onConfirm={resetProgress}
      onClose={onClose}
    />
  );
}

/** Give it the user id as its `key`: a confirmation must close when its session ends. */
export function RemovalCard() {
  const { t } = useTranslation();
  const { accounts } = useRuntime();
  const account = useAccount();
  const [dialog, setDialog] = useState<'reset' | 'deletion' | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon={RotateCcw}
          tone="error"
          title={t('settings.reset.action')}
          trailing={null}
          onPress={() => setDialog('reset')}
        />
        {account && (
          <ListRow
            icon={Trash}
            tone="error"
            title={t('settings.deletion.action')}
            trailing={null}
            onPress={() => setDialog('deletion')}
          />
        )}
      </ListCard>
      {dialog === 'reset' && <ResetDialog onClose={closeDialog} />}
      {dialog === 'deletion' && (
        <RemovalDialog
          title={t('settings.deletion.title')}
          removedText={t('settings.deletion.removed')}
          keptText={t('settings.deletion.kept')}
          confirmLabel={t('settings.deletion.confirm')}
          onConfirm={() => accounts.service.deleteAccount()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
