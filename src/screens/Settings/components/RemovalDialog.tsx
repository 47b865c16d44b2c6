import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components/atoms/IconTile';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { Dialog } from '../../../components/organisms/Dialog';
import { useAccountErrorText } from '../../../hooks/useAccountErrorText';

interface RemovalDialogProps {
  title: string;
  removedText: string;
  keptText: string;
  note?: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

function Consequence({ kind, text }: { kind: 'removed' | 'kept'; text: string }) {
  const { t } = useTranslation();
  const isKept = kind === 'kept';
  return (
    <Row gap="md" style={styles.consequence}>
      <IconTile icon={isKept ? Check : X} tone={isKept ? 'success' : 'error'} size={32} />
      <Stack gap="none" isFlexible>
        <Text variant="label">{t(`settings.${kind}`)}</Text>
        <Text color="textMuted">{text}</Text>
      </Stack>
    </Row>
  );
}

/** Confirms an irreversible removal. It stays open until the removal has succeeded. */
export function RemovalDialog(props: RemovalDialogProps) {
  const { title, removedText, keptText, note, confirmLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const getErrorText = useAccountErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog
      title={title}
      message={t('settings.irreversible')}
      actions={[
        { label: confirmLabel, variant: 'danger', isLoading: isPending, onPress: () => mutate() },
      ]}
      onDismiss={() => !isPending && onClose()}
    >
      <Consequence kind="removed" text={removedText} />
      <Consequence kind="kept" text={keptText} />
      {note !== undefined && <Notice message={note} />}
      {error && <Notice tone="error" icon={TriangleAlert} message={getErrorText(error)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ consequence: { alignItems: 'flex-start' } });
