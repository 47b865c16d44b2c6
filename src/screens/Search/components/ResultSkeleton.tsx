import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Layout';
import { Skeleton } from '../../../components/atoms/Skeleton';

const TITLE_WIDTHS = ['45%', '60%', '52%'] as const;

export function ResultSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <Skeleton width={width} height={16} />
          <Skeleton height={12} />
          <Skeleton width="35%" height={12} />
        </Card>
      ))}
    </Stack>
  );
}
