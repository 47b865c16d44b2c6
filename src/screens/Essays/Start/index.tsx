import ListChecks from 'lucide-react-native/icons/list-checks';
import Save from 'lucide-react-native/icons/save';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Card, ListCard } from '../../../components/atoms/Card';
import { AreaTitle } from '../../../components/molecules/AreaTitle';
import { ListRow } from '../../../components/molecules/ListRow';
import { Paragraphs } from '../../../components/molecules/Paragraphs';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { Screen } from '../../../components/templates/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSummary } from '../../../hooks/useStores';
import type { ScreenProps } from '../../../navigation/types';
import { DraftList } from '../components/DraftList';
import { ResponseList } from '../components/ResponseList';
import { UnavailableAssignment } from '../components/UnavailableAssignment';
import { useOpenEssayPrompt, useVisibleDrafts } from '../hooks/useEssayData';

export function EssayStartScreen({ navigation, route }: ScreenProps<'EssayStart'>) {
  const { t } = useTranslation();
  const { promptId } = route.params;
  const { essayDrafts, recorder } = useRuntime();
  const prompt = useOpenEssayPrompt(promptId);
  const drafts = useVisibleDrafts().filter((draft) => draft.promptId === promptId);
  const responses = useSummary().essays.filter((response) => response.promptId === promptId);
  if (!prompt) return <UnavailableAssignment />;

  function startDraft(isTimerOnly: boolean): void {
    // The second half of a double tap arrives after the editor has taken the focus.
    if (!navigation.isFocused()) return;
    const ownerId = recorder.getCurrentOwnerId();
    const draft = essayDrafts.createDraft({ ownerId, promptId, isTimerOnly });
    navigation.navigate('EssayEditor', { draftId: draft.id });
  }

  const latestDraft = drafts.at(-1);
  const footer = latestDraft ? (
    <Button
      label={t('essays.draft.resume')}
      onPress={() => navigation.navigate('EssayEditor', { draftId: latestDraft.id })}
    />
  ) : (
    <>
      <Button label={t('essays.start.write')} onPress={() => startDraft(false)} />
      <Button
        variant="ghost"
        label={t('essays.start.timerOnly')}
        onPress={() => startDraft(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <AreaTitle areaId={prompt.areaId} title={prompt.title} />
      <DraftList drafts={drafts} />
      <ResponseList responses={responses} />
      <SectionHeading title={t('essays.assignment.task')} />
      <Card>
        <Paragraphs text={prompt.task} />
      </Card>
      <ListCard>
        <ListRow
          icon={Timer}
          title={t('essays.start.timeLimit', { count: prompt.timeLimitMin })}
          subtitle={t('essays.start.timeLimitHint')}
        />
        <ListRow
          icon={Save}
          title={t('essays.start.autosave')}
          subtitle={t('essays.start.autosaveHint')}
        />
        <ListRow
          icon={ListChecks}
          title={t('essays.start.scoring')}
          subtitle={t('essays.start.scoringHint')}
        />
      </ListCard>
    </Screen>
  );
}
