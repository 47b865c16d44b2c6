import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/types';
import { Badge } from '../atoms/Badge';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

/** The reason behind an answer, and its authority. */
export function Explanation({ item }: { item: Pick<Item, 'explanation' | 'authority'> }) {
  const { t } = useTranslation();
  const { explanation, authority } = item;
  return (
    <>
      {explanation ? <Text>{explanation}</Text> : null}
      {authority ? (
        <Row>
          <Badge
            icon={Scale}
            label={authority}
            accessibilityLabel={t('practice.question.authority', { authority })}
          />
        </Row>
      ) : null}
    </>
  );
}
