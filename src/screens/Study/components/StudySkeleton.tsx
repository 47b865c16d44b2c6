import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { radii } from '../../../theme';

const CHIP_WIDTHS = [48, 96, 128];
const TITLE_WIDTHS = ['70%', '55%', '62%', '48%'] as const;

export function StudySkeleton() {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={184} borderRadius={radii.hero} />
      <Row>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={38} borderRadius={radii.pill} />
        ))}
      </Row>
      <Card>
        <Row gap="md">
          <Skeleton width={40} height={40} />
          <Skeleton width="45%" height={16} />
        </Row>
        {TITLE_WIDTHS.map((width) => (
          <Stack key={width} gap="sm">
            <Skeleton width={width} height={16} />
            <Skeleton width="40%" height={12} />
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}
