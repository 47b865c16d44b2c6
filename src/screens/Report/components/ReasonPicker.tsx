import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/atoms/Chip';
import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { FieldNote } from '../../../components/molecules/FieldNote';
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
      <ChipGroup role="radiogroup" aria-label={t('report.reasonLabel')}>
        {ITEM_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ChipGroup>
      <FieldNote error={error} />
    </Stack>
  );
}
