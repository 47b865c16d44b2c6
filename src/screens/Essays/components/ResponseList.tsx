import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ListCard } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { MAX_ESSAY_SCORE, sumScores } from '../../../domain/essays/scoring';
import type { EssaySummary } from '../../../domain/progressRecords';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatShortDate, joinDetails } from '../../../i18n/format';
import { useEssayTitle } from '../hooks/useEssayData';

const PAGE_SIZE = 10;

function ResponseRow({ response }: { response: EssaySummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={ClipboardCheck}
      tone="success"
      title={useEssayTitle(response.promptId)}
      subtitle={joinDetails(
        t('essays.selfScoreDetail', {
          score: sumScores(response.scores),
          maxScore: MAX_ESSAY_SCORE,
        }),
        formatShortDate(response.submittedAt),
      )}
      onPress={() => navigation.navigate('EssayResult', { responseId: response.id })}
    />
  );
}

/** Shows `responses`, which are ordered oldest first, from the newest. */
export function ResponseList({ responses }: { responses: EssaySummary[] }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (responses.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('essays.list.responses')} />
      <ListCard>
        {responses
          .slice(-shownCount)
          .reverse()
          .map((response) => (
            <ResponseRow key={response.id} response={response} />
          ))}
      </ListCard>
      {responses.length > shownCount && (
        <Button
          variant="ghost"
          label={t('essays.list.showEarlier')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
