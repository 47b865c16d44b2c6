import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { useCatalog } from '../../../hooks/useStores';

/** Shows only the prompt: a running exam opens this screen, so it must not reveal the answer. */
export function ReportedItem({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const item = useCatalog().itemsById.get(itemId);
  if (!item) return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="textMuted">
          {t(item.kind === 'term' ? 'report.aboutTerm' : 'report.aboutItem')}
        </Text>
        <Text weight="medium" numberOfLines={3}>
          {item.prompt}
        </Text>
      </Stack>
    </Card>
  );
}
