import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { NoContent } from '../../../components/organisms/NoContent';
import { Screen } from '../../../components/templates/Screen';
import type { EssayPrompt } from '../../../domain/types';
import { useCatalog, useSummary } from '../../../hooks/useStores';
import { DraftList } from '../components/DraftList';
import { ResponseList } from '../components/ResponseList';
import { useVisibleDrafts } from '../hooks/useEssayData';
import { AssignmentRow } from './AssignmentRow';

function Introduction({ scoredCount, promptCount }: { scoredCount: number; promptCount: number }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text role="heading" variant="question">
          {t('essays.list.headline')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('essays.list.intro')}
        </Text>
      </Stack>
      <Stack gap="sm">
        <ProgressBar progress={scoredCount / promptCount} />
        <Text variant="caption" color="textMuted">
          {t('essays.list.scoredCount', { part: scoredCount, total: promptCount })}
        </Text>
      </Stack>
    </HeroCard>
  );
}

export function EssayListScreen() {
  const { t } = useTranslation();
  const { essayPrompts } = useCatalog();
  const { essays } = useSummary();
  const drafts = useVisibleDrafts();
  const scoredPromptIds = new Set(essays.map(({ promptId }) => promptId));
  const isScored = (prompt: EssayPrompt) => scoredPromptIds.has(prompt.id);
  const hasPrompts = essayPrompts.length > 0;
  return (
    <Screen header={<ScreenHeader title={t('essays.title')} />}>
      {hasPrompts ? (
        <Introduction
          scoredCount={essayPrompts.filter(isScored).length}
          promptCount={essayPrompts.length}
        />
      ) : (
        <NoContent />
      )}
      <DraftList drafts={drafts} />
      {hasPrompts && (
        <>
          <SectionHeading title={t('essays.list.assignments')} />
          <ListCard>
            {essayPrompts.map((prompt) => (
              <AssignmentRow key={prompt.id} prompt={prompt} isScored={isScored(prompt)} />
            ))}
          </ListCard>
        </>
      )}
      <ResponseList responses={essays} />
    </Screen>
  );
}
