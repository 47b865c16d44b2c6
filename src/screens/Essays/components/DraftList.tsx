import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ListRow } from '../../../components/molecules/ListRow';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { Dialog } from '../../../components/organisms/Dialog';
import { countWords, type EssayDraft } from '../../../domain/essays/drafts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatClock, joinDetails } from '../../../i18n/format';
import { useEssayTitle } from '../hooks/useEssayData';

function DraftRow({ draft }: { draft: EssayDraft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { essayDrafts } = useRuntime();
  const title = useEssayTitle(draft.promptId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap="none">
      <Stack isFlexible>
        <ListRow
          icon={draft.isTimerOnly ? Timer : PenLine}
          tone="warning"
          title={title}
          subtitle={joinDetails(
            draft.isTimerOnly
              ? t('essays.draft.timerOnly')
              : t('essays.words', { count: countWords(draft.text) }),
            t('essays.draft.elapsed', { time: formatClock(draft.elapsedMs / 1000) }),
          )}
          trailing={null}
          onPress={() => navigation.navigate('EssayEditor', { draftId: draft.id })}
        />
      </Stack>
      <IconButton
        isPlain
        icon={Trash}
        accessibilityLabel={t('essays.draft.discardLabel', { title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('essays.draft.discardTitle')}
          message={t('essays.draft.discardMessage')}
          actions={[
            {
              label: t('essays.draft.discard'),
              variant: 'danger',
              onPress: () => essayDrafts.removeDraft(draft.id),
            },
          ]}
          dismissLabel={t('essays.draft.keep')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

export function DraftList({ drafts }: { drafts: EssayDraft[] }) {
  const { t } = useTranslation();
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('essays.list.drafts')} />
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListCard>
    </>
  );
}
