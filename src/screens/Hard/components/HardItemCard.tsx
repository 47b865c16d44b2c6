import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { ItemAnswer } from '../../../components/organisms/ItemAnswer';
import { getItemAreaId } from '../../../domain/catalog';
import { countAnswersToClearHard, type ItemStats } from '../../../domain/itemStats';
import type { Item } from '../../../domain/types';
import { useCatalog } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { AnswerHistory } from './AnswerHistory';

export const HardItemCard = memo(function HardItemCard({
  item,
  stats,
}: {
  item: Item;
  stats: ItemStats;
}) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={isExpanded && styles.expandedCard}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Text variant="caption" color="textMuted">
          {joinDetails(
            catalog.areasById.get(getItemAreaId(catalog, item))?.shortName,
            item.kind === 'tf' && t('practice.question.trueFalseInstruction'),
          )}
        </Text>
        <Text variant="option" weight="semibold" numberOfLines={isExpanded ? undefined : 3}>
          {item.prompt}
        </Text>
        <Row isSpread isWrapping>
          <AnswerHistory results={stats.last5} />
          <Text variant="caption" color="textMuted">
            {stats.isHard
              ? t('hard.toClear', { count: countAnswersToClearHard(stats) })
              : t('hard.missedRecently')}
          </Text>
        </Row>
      </Touchable>
      {isExpanded && item.kind === 'term' && (
        <Text weight="semibold" color="success">
          {item.answer}
        </Text>
      )}
      {isExpanded && <ItemAnswer item={item} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  expandedCard: { paddingBottom: spacing.xs },
});
