import type { Item } from '../../domain/types';
import { useAnswerText } from '../../hooks/useAnswerText';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Explanation } from '../molecules/Explanation';
import { ExhibitImage } from './ExhibitImage';
import { ItemActions } from './ItemActions';

/** The expanded part of an item in a list. A term's definition is already in the row above it. */
export function ItemAnswer({ item }: { item: Item }) {
  const getAnswerText = useAnswerText();
  return (
    <Stack gap="sm">
      {item.exhibit && <ExhibitImage exhibit={item.exhibit} />}
      {item.kind !== 'term' && (
        <Text weight="semibold" color="success">
          {getAnswerText(item.answer, item.kind === 'tf')}
        </Text>
      )}
      <Explanation item={item} />
      <ItemActions itemId={item.id} />
    </Stack>
  );
}
