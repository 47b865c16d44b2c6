import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Layout';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Notice } from '../../../components/molecules/Notice';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Screen, useContentStyle } from '../../../components/templates/Screen';
import { findOpenItems } from '../../../domain/access';
import { listReviewQuestions, type ReviewFilter } from '../../../domain/exams/results';
import { getStats } from '../../../domain/itemStats';
import type { ExamSession } from '../../../domain/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCatalog, useHasPremium, useSummary } from '../../../hooks/useStores';
import { AreaBreakdown, SectionBreakdown } from './Breakdowns';
import { EssayRows } from './EssayRows';
import { ReviewCard } from './ReviewCard';
import { ScoreCard } from './ScoreCard';

const FILTERS: ReviewFilter[] = ['missed', 'flagged', 'all'];

function AddToHardButton({ itemIds }: { itemIds: string[] }) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { statsByItemId } = useSummary();
  // `statsByItemId` is updated in place, so a second tap before a render finds nothing to add.
  const listUnmarkedIds = () => itemIds.filter((id) => !getStats(statsByItemId, id).isHard);
  const count = listUnmarkedIds().length;
  return (
    <TapGuard>
      <Button
        icon={count > 0 ? Target : Check}
        label={count > 0 ? t('exams.results.addToHard', { count }) : t('exams.results.addedToHard')}
        isDisabled={count === 0}
        onPress={() => recorder.markHard(listUnmarkedIds())}
      />
    </TapGuard>
  );
}

export function ResultsView({ session, header }: { session: ExamSession; header: ReactNode }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const hasPremium = useHasPremium();
  const lists = useMemo(() => listReviewQuestions(session), [session]);
  const [filter, setFilter] = useState<ReviewFilter>(lists.missed.length > 0 ? 'missed' : 'all');
  const missedIds = lists.missed.map(({ itemId }) => itemId);
  const markableIds = findOpenItems(catalog, missedIds, hasPremium).map(({ id }) => id);
  const hasFooter = markableIds.length > 0;
  const contentStyle = useContentStyle({ hasFooter });

  const overview = (
    <Stack>
      <ScoreCard session={session} />
      <EssayRows session={session} />
      <SectionBreakdown session={session} />
      <AreaBreakdown session={session} />
      <SectionHeading title={t('exams.results.review')} />
      <SegmentedControl
        choices={FILTERS.map((name) => ({
          value: name,
          label: t(`exams.results.filters.${name}`, { count: lists[name].length }),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </Stack>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={hasFooter && <AddToHardButton itemIds={markableIds} />}
    >
      <FlatList
        data={lists[filter]}
        keyExtractor={(question) => question.itemId}
        renderItem={({ item }) => <ReviewCard question={item} session={session} />}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={9}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={overview}
        ListEmptyComponent={<Notice tone="neutral" message={t(`exams.results.empty.${filter}`)} />}
      />
    </Screen>
  );
}
