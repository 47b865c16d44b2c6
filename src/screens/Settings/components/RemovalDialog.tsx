import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../../../components/atoms/Layout';
import { RowTile } from '../../../components/atoms/RowTile';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { Dialog } from '../../../components/organisms/Dialog';
import { useAccountErrorText } from '../../../hooks/useAccountErrorText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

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
      <RowTile icon={isKept ? Check : X} tone={isKept ? 'success' : 'error'} size={32} />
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
  const errorText = error ? getErrorText(error) : undefined;
  useAnnouncement(errorText);
  return (
    <Dialog
      title={title}
      message={t('settings.irreversible')}
      actions={[
        { label: confirmLabel, variant: 'danger', isLoading: isPending, onPress: () => mutate() },
      ]}
      onDismiss={() => !isPending && onClose()}
    >
      {errorText !== undefined && <Notice tone="error" icon={TriangleAlert} message={errorText} />}
      <Consequence kind="removed" text={removedText} />
      <Consequence kind="kept" text={keptText} />
      {note !== undefined && <Notice message={note} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ consequence: { alignItems: 'flex-start' } });
