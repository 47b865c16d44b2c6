import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { Chip } from '../src/components/atoms/Chip';
import { Row, Stack } from '../src/components/atoms/Layout';
import { Text } from '../src/components/atoms/Text';
import { Dialog } from '../src/components/organisms/Dialog';
import { i18n } from '../src/i18n';
import type { FakeBilling, FakeStoreState } from './FakeBilling';
import { PANEL_TITLE, registerPanelTrigger } from './panelTrigger';

type Field = keyof FakeStoreState;

const FIELDS: { [Name in Field]: { title: string; labels: Record<FakeStoreState[Name], string> } } =
  {
    purchaseOutcome: {
      title: 'Outcome of Buy',
      labels: {
        purchased: 'Purchased',
        cancelled: 'Cancelled',
        pending: 'Pending',
        failed: 'Failed',
      },
    },
    purchaseRecord: {
      title: 'Purchase record',
      labels: { none: 'Not owned', pending: 'Awaiting approval', owned: 'Owned' },
    },
    connection: {
      title: 'Connection',
      labels: {
        connected: 'Connected',
        slow: 'Slow',
        unreachable: 'Unreachable',
        noStore: 'No store',
      },
    },
  };

/** Scripts `billing`. It renders nothing until it is opened. */
export function FakeStorePanel({ billing }: { billing: FakeBilling }) {
  const [state, setState] = useState<FakeStoreState | null>(null);
  useEffect(() => registerPanelTrigger(() => void billing.getState().then(setState)), [billing]);

  if (!state) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <Dialog
        title={PANEL_TITLE}
        message="The app reads the record at launch, on return to the foreground and on Restore."
        actions={[]}
        dismissLabel="Close panel"
        onDismiss={() => setState(null)}
      >
        {Object.entries(FIELDS).map(([field, { title, labels }]) => (
          <Stack key={field} gap="xs">
            <Text variant="label">{title}</Text>
            <Row isWrapping gap="xs" role="radiogroup" aria-label={title}>
              {Object.entries(labels).map(([value, label]) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={state[field as Field] === value}
                  onPress={() => void billing.updateState({ [field]: value }).then(setState)}
                />
              ))}
            </Row>
          </Stack>
        ))}
      </Dialog>
    </I18nextProvider>
  );
}
