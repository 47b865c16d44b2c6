import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { getStats } from '../../domain/itemStats';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSummary } from '../../hooks/useStores';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { LinkButton } from '../atoms/LinkButton';

export function AddToHardLink({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { isHard } = getStats(useSummary().statsByItemId, itemId);
  return (
    <LinkButton
      icon={isHard ? Check : Target}
      label={t(isHard ? 'practice.question.inHard' : 'practice.question.addToHard')}
      isDisabled={isHard}
      onPress={() => recorder.markHard([itemId])}
    />
  );
}

/** For a screen's header. */
export function ReportButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={MessageSquareText}
      accessibilityLabel={t('practice.question.report')}
      onPress={() => navigation.navigate('Report', { itemId })}
    />
  );
}

/** What a learner can do with an item after reading its explanation. */
export function ItemActions({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row isSpread isWrapping>
      <AddToHardLink itemId={itemId} />
      <LinkButton
        color="textMuted"
        label={t('practice.question.report')}
        onPress={() => navigation.navigate('Report', { itemId })}
      />
    </Row>
  );
}
