import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/atoms/Badge';
import { ListCard } from '../../components/atoms/Card';
import { ListRow } from '../../components/molecules/ListRow';
import type { FormatSection } from '../../domain/exams/mockExam';
import { useDurationText } from '../../hooks/useExams';
import { joinDetails } from '../../i18n/format';

const COUNT_NAMES = ['tfCount', 'mcqCount', 'matchingCount'] as const;

export function SectionList({ sections }: { sections: FormatSection[] }) {
  const { t } = useTranslation();
  const getDurationText = useDurationText();
  return (
    <ListCard>
      {sections.map((section, index) => (
        <ListRow
          key={index}
          title={section.name}
          subtitle={joinDetails(
            ...COUNT_NAMES.map(
              (name) => section[name] > 0 && t(`exams.mock.${name}`, { count: section[name] }),
            ),
            section.essayCount > 0 && t('exams.essays', { count: section.essayCount }),
          )}
          trailing={<Badge label={getDurationText(section.timeLimitMin)} />}
        />
      ))}
    </ListCard>
  );
}
