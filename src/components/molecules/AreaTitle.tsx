import { useCatalog } from '../../hooks/useStores';
import { Badge } from '../atoms/Badge';
import { Row, Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';

interface AreaTitleProps {
  areaId: string;
  title: string;
  details?: string;
}

/** The title of a set or an essay assignment, below the name of its area. */
export function AreaTitle({ areaId, title, details }: AreaTitleProps) {
  const area = useCatalog().areasById.get(areaId);
  return (
    <Stack gap="xs">
      {area && (
        <Row>
          <Badge label={area.shortName} />
        </Row>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {details !== undefined && (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      )}
    </Stack>
  );
}
