import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Layout';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Screen } from '../../../components/templates/Screen';
import { answerCard, createDeck, type FlashcardDeck } from '../../../domain/flashcards';
import type { Item } from '../../../domain/types';
import { useLatestState } from '../../../hooks/useLatestState';
import { useRuntime } from '../../../hooks/useRuntime';
import { contentColumn, createStylesHook, radii, spacing } from '../../../theme';
import { RoundHeader } from '../components/RoundHeader';
import type { RoundProps } from '../types';
import { SwipeCard } from './SwipeCard';

interface ShownCard {
  /** The deck's `swipeCount` when the card was shown. */
  key: number;
  item: Item;
  isKnown?: boolean;
}

export function FlashcardRound({ items, onFinish }: RoundProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder } = useRuntime();
  const [deck, deckStore] = useLatestState(() => createDeck(items));
  const [leavingCard, setLeavingCard] = useState<ShownCard>();
  const [item] = deck.queue;
  if (!item) return null;

  const card: ShownCard = { key: deck.swipeCount, item };
  const knownCount = items.length - deck.queue.length;

  function finishRound({ missedItems }: FlashcardDeck) {
    onFinish({
      missedItems,
      figures: [
        { label: t('practice.summary.known'), value: items.length - missedItems.length },
        { label: t('practice.summary.again'), value: missedItems.length },
      ],
    });
  }

  function answerShownCard(shownCard: ShownCard, isKnown: boolean) {
    const currentDeck = deckStore.getState();
    if (currentDeck.swipeCount !== shownCard.key) return;
    const nextDeck = answerCard(currentDeck, isKnown);
    deckStore.setState(nextDeck);
    setLeavingCard({ ...shownCard, isKnown });
    recorder.recordAnswer({ itemId: shownCard.item.id, mode: 'flashcard', correct: isKnown });
    if (nextDeck.queue.length === 0) finishRound(nextDeck);
  }

  const header = (
    <>
      <RoundHeader
        title={t('practice.flashcards.position', { number: knownCount + 1, total: items.length })}
        progress={knownCount / items.length}
        itemId={item.id}
      />
      <Row isSpread>
        <Badge
          tone="warning"
          label={t('practice.flashcards.againCount', { count: deck.swipeCount - knownCount })}
        />
        <Badge tone="success" label={t('practice.flashcards.knownCount', { count: knownCount })} />
      </Row>
    </>
  );
  const footer = (
    <TapGuard contentKey={card.key}>
      <Row gap="md">
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('practice.flashcards.again')}
          onPress={() => answerShownCard(card, false)}
          style={styles.button}
        />
        <Button
          icon={Check}
          label={t('practice.flashcards.know')}
          onPress={() => answerShownCard(card, true)}
          style={styles.button}
        />
      </Row>
    </TapGuard>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <View style={styles.stage}>
        <View style={styles.deck}>
          {deck.queue.length > 1 && <View style={styles.nextCard} />}
          {(leavingCard ? [card, leavingCard] : [card]).map((shownCard) => (
            <SwipeCard
              key={shownCard.key}
              item={shownCard.item}
              isKnown={shownCard.isKnown}
              onAnswer={(isKnown) => answerShownCard(shownCard, isKnown)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flex: 1 },
  stage: { ...contentColumn, flex: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  deck: { flex: 1, maxHeight: 560 },
  nextCard: {
    position: 'absolute',
    top: spacing.md,
    bottom: -spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.flashcard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
