import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/atoms/Chip';
import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { useCatalog } from '../../../hooks/useStores';

interface AreaPickerProps {
  /** Null for every area. */
  areaIds: string[] | null;
  onChange: (areaIds: string[] | null) => void;
}

const COLLAPSED_AREA_COUNT = 5;

function AreaChip(props: { label: string; isSelected: boolean; onPress: () => void }) {
  return <Chip {...props} role="checkbox" icon={props.isSelected ? Check : undefined} />;
}

export function AreaPicker({ areaIds, onChange }: AreaPickerProps) {
  const { t } = useTranslation();
  const { areas } = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAreas = isExpanded ? areas : areas.slice(0, COLLAPSED_AREA_COUNT);
  const selectedIds = areaIds ?? [];

  function toggleArea(areaId: string) {
    const otherIds = selectedIds.filter((id) => id !== areaId);
    onChange(selectedIds.includes(areaId) ? otherIds : [...otherIds, areaId]);
  }

  return (
    <Stack gap="sm">
      <Text role="heading" variant="heading">
        {t('exams.builder.areas')}
      </Text>
      <ChipGroup>
        <AreaChip
          label={t('common.allAreas')}
          isSelected={areaIds === null}
          onPress={() => onChange(areaIds === null ? [] : null)}
        />
        {shownAreas.map(({ id, shortName }) => (
          <AreaChip
            key={id}
            label={shortName}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleArea(id)}
          />
        ))}
        {shownAreas.length < areas.length && (
          <Chip
            role="button"
            icon={ChevronDown}
            label={t('exams.builder.showAll', { count: areas.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {areaIds?.length === 0 && <Notice tone="warning" message={t('exams.builder.noAreas')} />}
    </Stack>
  );
}
