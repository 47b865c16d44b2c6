import { useTranslation } from 'react-i18next';

import type { Mastery } from '../../domain/mastery';
import { joinDetails } from '../../i18n/format';
import { Card } from '../atoms/Card';
import { Row, Stack } from '../atoms/Layout';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';
import { FigureRow } from '../molecules/FigureRow';

const STATUSES = ['mastered', 'learning', 'hard', 'new'] as const;

export function MasteryCard({ mastery }: { mastery: Mastery }) {
  const { t } = useTranslation();
  const { masteryPct, statusCounts, seenCount, itemCount, accuracyPct } = mastery;
  return (
    <Card>
      <Row isSpread>
        <Stack gap="none" isFlexible>
          <Text variant="label">{t('setDetail.mastery')}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t('setDetail.seen', { seenCount, itemCount }),
              accuracyPct !== null && t('setDetail.accuracy', { accuracyPct }),
            )}
          </Text>
        </Stack>
        <Text variant="figure">{t('common.percent', { value: masteryPct })}</Text>
      </Row>
      <ProgressBar progress={masteryPct / 100} height={8} />
      <FigureRow
        figures={STATUSES.map((status) => ({
          value: statusCounts[status],
          label: t(`common.status.${status}`),
        }))}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('setDetail.masteryRule')}
      </Text>
    </Card>
  );
}
