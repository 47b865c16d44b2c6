import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { ListCard } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Layout';
import { RowTile } from '../../../components/atoms/RowTile';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Text } from '../../../components/atoms/Text';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeading } from '../../../components/molecules/SectionHeading';
import { ItemRow } from '../../../components/organisms/ItemRow';
import { MasteryCard } from '../../../components/organisms/MasteryCard';
import { Screen } from '../../../components/templates/Screen';
import { getSetItems } from '../../../domain/catalog';
import { computeMastery } from '../../../domain/mastery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCatalog, useSummary } from '../../../hooks/useStores';
import type { PracticeParams } from '../../../navigation/types';
import type { RoundResult } from '../types';

interface RoundSummaryProps {
  params: PracticeParams;
  result: RoundResult;
  roundSize: number;
  remainingCount: number;
  onNextRound: () => void;
  onRetry: () => void;
}

const VERDICT_ICONS = { perfect: Trophy, good: ThumbsUp, retry: RotateCcw };
const MAX_GOOD_MISSED_SHARE = 0.3;

function getVerdict(missedCount: number, roundSize: number): keyof typeof VERDICT_ICONS {
  if (missedCount === 0) return 'perfect';
  return missedCount / roundSize <= MAX_GOOD_MISSED_SHARE ? 'good' : 'retry';
}

export function RoundSummary({
  params,
  result,
  roundSize,
  remainingCount,
  onNextRound,
  onRetry,
}: RoundSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { statsByItemId } = useSummary();
  const { missedItems, figures } = result;
  const verdict = getVerdict(missedItems.length, roundSize);
  const masteryItems = params.setId
    ? getSetItems(catalog, params.setId)
    : params.itemIds.flatMap((itemId) => catalog.itemsById.get(itemId) ?? []);
  const hasNextRound = remainingCount > 0;

  const footer = (
    <>
      {missedItems.length > 0 && (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('practice.summary.retryMissed', { count: missedItems.length })}
          onPress={onRetry}
        />
      )}
      {hasNextRound ? (
        <Button
          label={t('practice.summary.nextRound', { count: remainingCount })}
          onPress={onNextRound}
        />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <TapGuard style={styles.fill}>
      <Screen
        header={<ScreenHeader title={t('practice.summary.title')} leaveAction="close" />}
        footer={footer}
      >
        <HeroCard>
          <Row gap="md">
            <RowTile icon={VERDICT_ICONS[verdict]} tone="brand" size={48} />
            <Text role="heading" variant="figure" style={styles.fill}>
              {t(`practice.summary.${verdict}`)}
            </Text>
          </Row>
          <FigureRow figures={figures} />
        </HeroCard>
        <MasteryCard mastery={computeMastery(masteryItems, statsByItemId)} />
        {missedItems.length > 0 && (
          <>
            <SectionHeading title={t('practice.summary.review')} />
            <ListCard>
              {missedItems.map((item) => (
                <ItemRow key={item.id} item={item} />
              ))}
            </ListCard>
          </>
        )}
      </Screen>
    </TapGuard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
