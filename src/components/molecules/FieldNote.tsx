import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../atoms/Text';

/** The line below a field: `error`, which is also announced, or else `hint`. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  const note = error ?? hint;
  if (note === undefined) return null;
  return (
    <Text variant="caption" color={error === undefined ? 'textMuted' : 'error'}>
      {note}
    </Text>
  );
}
