import { useTranslation } from 'react-i18next';

import { AreaTitle } from '../../../components/molecules/AreaTitle';
import { getSetItems } from '../../../domain/catalog';
import { countDaysBetween, toLocalDate } from '../../../domain/dates';
import type { StudySet } from '../../../domain/types';
import { useCatalog } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { formatShortDate, joinDetails } from '../../../i18n/format';

export function SetTitle({
  set,
  lastAnsweredAt,
}: {
  set: StudySet;
  lastAnsweredAt: number | null;
}) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const today = useToday();
  const items = getSetItems(catalog, set.id);
  const termCount = items.filter((item) => item.kind === 'term').length;

  function describeLastStudied(): string {
    if (lastAnsweredAt === null) return t('setDetail.notStudied');
    const date = toLocalDate(lastAnsweredAt);
    const daysAgo = countDaysBetween(date, today);
    if (daysAgo <= 0) return t('setDetail.studiedToday');
    if (daysAgo === 1) return t('setDetail.studiedYesterday');
    return t('setDetail.studiedOn', { date: formatShortDate(date) });
  }

  return (
    <AreaTitle
      areaId={set.areaId}
      title={set.title}
      details={joinDetails(
        t('common.terms', { count: termCount }),
        t('common.questions', { count: items.length - termCount }),
        describeLastStudied(),
      )}
    />
  );
}
