import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ItemStatus } from '../../domain/itemStats';
import type { Item } from '../../domain/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing, type Tone } from '../../theme';
import { Badge } from '../atoms/Badge';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { ItemAnswer } from './ItemAnswer';

const STATUS_TONES = { learning: 'info', mastered: 'success', hard: 'error' } satisfies Record<
  string,
  Tone
>;

interface ItemRowProps {
  item: Item;
  status?: ItemStatus;
}

/** A row of a `ListCard` that expands to the item's answer and explanation. */
export const ItemRow = memo(function ItemRow({ item, status = 'new' }: ItemRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrow();
  const badge = status !== 'new' && (
    <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
  const isTerm = item.kind === 'term';
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Stack gap="none" isFlexible>
          {item.kind === 'tf' && (
            <Text variant="caption" color="textMuted">
              {t('practice.question.trueFalseInstruction')}
            </Text>
          )}
          <Text
            variant="label"
            weight={isTerm ? 'semibold' : 'medium'}
            numberOfLines={isExpanded ? undefined : 3}
          >
            {item.prompt}
          </Text>
          {isTerm && (
            <Text variant="caption" color="textMuted">
              {item.answer}
            </Text>
          )}
          {badge && isNarrow && <Row>{badge}</Row>}
        </Stack>
        {badge && !isNarrow ? (
          badge
        ) : (
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
        )}
      </Touchable>
      {isExpanded && <ItemAnswer item={item} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
