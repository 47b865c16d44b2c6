import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Stack } from '../../../components/atoms/Layout';
import { LinkButton } from '../../../components/atoms/LinkButton';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { Dialog } from '../../../components/organisms/Dialog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Account } from '../../../stores/sessionTransitions';
import { spacing } from '../../../theme';
import { useBackupStatus } from '../hooks/useBackupStatus';

/** On a narrower window, Sign out would leave too little width for the address. */
const MIN_INLINE_ACTION_WIDTH = 360;

export function GuestRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpired = useStore(useRuntime().session, (state) => state.expiredEmail !== null);
  return (
    <ListRow
      icon={isExpired ? LogIn : User}
      tone={isExpired ? 'warning' : 'accent'}
      title={t(isExpired ? 'settings.signInAgain' : 'settings.signIn')}
      subtitle={t(isExpired ? 'settings.signInAgainHint' : 'settings.signInHint')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { accounts } = useRuntime();
  const backup = useBackupStatus(account.userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isActionInline = width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  const signOutLabel = t('settings.signOut.action');
  const signOutLink = <LinkButton label={signOutLabel} onPress={() => setIsConfirming(true)} />;
  const retryAction = { label: t('common.retry'), onPress: backup.syncNow };
  return (
    <View>
      <ListRow
        icon={User}
        tone="accent"
        title={account.email}
        subtitle={backup.label}
        trailing={isActionInline && signOutLink}
      />
      {backup.isError && (
        <Stack style={styles.notice}>
          <Notice
            tone="warning"
            icon={CloudOff}
            message={t(backup.isFetching ? 'settings.backup.running' : 'settings.backup.failure')}
            action={retryAction}
          />
        </Stack>
      )}
      {!isActionInline && <View style={styles.action}>{signOutLink}</View>}
      {isConfirming && (
        <Dialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          actions={[{ label: signOutLabel, onPress: () => void accounts.service.signOut() }]}
          onDismiss={() => setIsConfirming(false)}
        >
          {backup.hasPendingRecords && (
            <Notice tone="warning" icon={CloudOff} message={t('settings.signOut.pending')} />
          )}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  action: { alignItems: 'flex-end', marginTop: -spacing.md },
});
