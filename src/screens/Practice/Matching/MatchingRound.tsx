import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Row } from '../../../components/atoms/Layout';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Text } from '../../../components/atoms/Text';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/templates/Screen';
import type { Item } from '../../../domain/types';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { formatClock } from '../../../i18n/format';
import { spacing } from '../../../theme';
import type { RoundProps } from '../types';
import { type Column, MatchTile } from './MatchTile';
import { getSecondsSince, Stopwatch } from './Stopwatch';
import { useMatchingGame } from './useMatchingGame';

export function MatchingRound({ items, onFinish }: RoundProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  const termText = items.map(({ prompt }) => prompt).join(' ');
  const [startedAt] = useState(() => performance.now());
  const { board, selectTile, getTileState } = useMatchingGame(items, (finalBoard) =>
    onFinish({
      missedItems: finalBoard.missedTerms,
      figures: [
        { label: t('practice.summary.time'), value: formatClock(getSecondsSince(startedAt)) },
        { label: t('practice.summary.errors'), value: finalBoard.errorCount },
        { label: t('practice.summary.pairs'), value: items.length },
      ],
    }),
  );

  const renderTile = (column: Column, item: Item) => (
    <MatchTile
      key={`${column}-${item.id}`}
      column={column}
      text={column === 'term' ? item.prompt : item.answer}
      termText={termText}
      state={getTileState(column, item)}
      onPress={() => selectTile(column, item)}
    />
  );
  const termTiles = board.terms.map((item) => renderTile('term', item));
  const definitionTiles = board.definitions.map((item) => renderTile('definition', item));
  const rows = isNarrow
    ? [...termTiles, ...definitionTiles]
    : termTiles.map((tile, index) => [tile, definitionTiles[index]]);

  const header = (
    <>
      <ScreenHeader title={t('setDetail.modes.match.title')} leaveAction="close" />
      <Row isSpread>
        <Stopwatch startedAt={startedAt} />
        <Text variant="caption" color="textMuted" align="center" style={styles.count}>
          {t('practice.matching.matched', { part: board.matchedTerms.length, total: items.length })}
        </Text>
        <Badge
          size="large"
          tone={board.errorCount > 0 ? 'error' : 'neutral'}
          label={t('practice.matching.errors', { count: board.errorCount })}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header}>
      <TapGuard style={[styles.board, !isTablet && styles.fullHeight]}>
        {rows.map((tiles, index) => (
          <View key={index} style={[styles.row, isTablet && styles.tabletRow]}>
            {tiles}
          </View>
        ))}
      </TapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  board: { gap: spacing.sm + 2 },
  fullHeight: { flexGrow: 1 },
  tabletRow: { minHeight: 104 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm + 2 },
});
