import type { Exhibit } from '../../domain/types';
import { Text } from '../atoms/Text';

export function ExhibitImage({ exhibit }: { exhibit: Exhibit }) {
  return <Text color="textMuted">{exhibit.altText}</Text>;
}
