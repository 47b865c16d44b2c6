import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { Text } from '../../../components/atoms/Text';
import { createStylesHook } from '../../../theme';

/** `price` is undefined while it loads. */
export function PriceCard({ price }: { price: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Stack gap="none" style={styles.product}>
          <Text variant="heading">{t('paywall.product')}</Text>
          <Text variant="caption" color="textMuted">
            {t('paywall.productHint')}
          </Text>
        </Stack>
        {price === undefined ? (
          <View accessible role="progressbar" aria-label={t('paywall.loadingPrice')}>
            <Skeleton width={76} height={28} />
          </View>
        ) : (
          <Text variant="figure">{price}</Text>
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  product: { maxWidth: '100%' },
  card: { borderWidth: 2, borderColor: colors.accent },
}));
