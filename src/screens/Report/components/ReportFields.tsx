import { useTranslation } from 'react-i18next';

import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { TextField } from '../../../components/molecules/TextField';
import {
  isMessageRequired,
  MAX_MESSAGE_LENGTH,
  type ReportForm,
  type ReportFormErrors,
} from '../../../domain/support/reportForm';
import { ReasonPicker } from './ReasonPicker';
import { ReportedItem } from './ReportedItem';

interface ReportFieldsProps {
  /** Undefined for a support message. */
  itemId: string | undefined;
  form: ReportForm;
  errors: ReportFormErrors;
  onChange: (changes: Partial<ReportForm>) => void;
}

/** The character count appears from this length on. */
const COUNTER_MIN_LENGTH = 0.75 * MAX_MESSAGE_LENGTH;

export function ReportFields({ itemId, form, errors, onChange }: ReportFieldsProps) {
  const { t } = useTranslation();
  const lengths = { length: form.message.trim().length, maxLength: MAX_MESSAGE_LENGTH };
  const isSupport = itemId === undefined;
  const requirement = isMessageRequired(form.reason) ? 'required' : 'optional';
  return (
    <Stack gap="lg">
      {isSupport ? (
        <Text color="textMuted">{t('report.supportIntro')}</Text>
      ) : (
        <>
          <ReportedItem itemId={itemId} />
          <ReasonPicker
            value={form.reason}
            error={errors.reason && t(`report.errors.${errors.reason}`)}
            onChange={(reason) => onChange({ reason })}
          />
        </>
      )}
      <TextField
        multiline
        label={t(`report.message.${isSupport ? 'support' : requirement}`)}
        placeholder={t(`report.placeholder.${isSupport ? 'support' : 'item'}`)}
        value={form.message}
        hint={lengths.length >= COUNTER_MIN_LENGTH ? t('report.messageLength', lengths) : undefined}
        error={errors.message && t(`report.errors.${errors.message}`, lengths)}
        onChangeText={(message) => onChange({ message })}
      />
      <TextField
        label={t('report.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.replyEmail}
        error={errors.replyEmail && t(`report.errors.${errors.replyEmail}`)}
        onChangeText={(replyEmail) => onChange({ replyEmail })}
      />
    </Stack>
  );
}
