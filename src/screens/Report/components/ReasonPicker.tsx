import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/atoms/Chip';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { ITEM_REASONS, type ReportForm } from '../../../domain/support/reportForm';

interface ReasonPickerProps {
  value: ReportForm['reason'];
  error: string | undefined;
  onChange: (reason: ReportForm['reason']) => void;
}

export function ReasonPicker({ value, error, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">{t('report.reasonLabel')}</Text>
      <Row isWrapping gap="xs" role="radiogroup" aria-label={t('report.reasonLabel')}>
        {ITEM_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      {error !== undefined && (
        <Text aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
    </Stack>
  );
}
