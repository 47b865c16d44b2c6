import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { ListCard, useCardStyles } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { ItemRow } from '../../../components/organisms/ItemRow';
import { canOpen } from '../../../domain/access';
import type { Item } from '../../../domain/types';
import { useGatedNavigation } from '../../../hooks/useGatedNavigation';
import { useCatalog, useHasPremium } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { spacing } from '../../../theme';

/** An open item expands to its answer. A locked one shows only its prompt. */
export const ResultCard = memo(function ResultCard({ item }: { item: Item }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const hasPremium = useHasPremium();
  const openGated = useGatedNavigation();
  const cardStyles = useCardStyles();
  const set = catalog.setsById.get(item.setId);
  if (!set) return null;

  const openSet = () => openGated(set, { name: 'SetDetail', params: { setId: set.id } });
  const source = (
    <Text variant="caption" color="textMuted" style={styles.source}>
      {joinDetails(catalog.areasById.get(set.areaId)?.shortName, set.title)}
    </Text>
  );

  if (canOpen(set, hasPremium)) {
    return (
      <ListCard>
        <ItemRow item={item} />
        <Touchable
          aria-label={t('search.openSet', { title: set.title })}
          onPress={openSet}
          style={styles.setLink}
        >
          {source}
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Touchable>
      </ListCard>
    );
  }
  return (
    <Touchable
      aria-label={t('search.lockedLabel', { title: item.prompt })}
      onPress={openSet}
      style={[cardStyles.surface, styles.locked]}
    >
      {item.kind === 'tf' && (
        <Text variant="caption" color="textMuted">
          {t('practice.question.trueFalseInstruction')}
        </Text>
      )}
      <Text variant="label" weight={item.kind === 'term' ? 'semibold' : 'medium'} numberOfLines={3}>
        {item.prompt}
      </Text>
      <Row isSpread isWrapping>
        {source}
        <Badge icon={Lock} tone="warning" label={t('common.premium')} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  source: { flexGrow: 1, flexShrink: 1 },
  setLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  locked: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
