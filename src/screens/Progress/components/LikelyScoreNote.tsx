import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/organisms/Dialog';
import { type LikelyScore, MAX_AGE_DAYS } from '../../../domain/insights/likelyScore';
import { createStylesHook, spacing } from '../../../theme';

/** Says what the range means, or what it still needs, and explains the method on request. */
export function LikelyScoreNote({ score }: { score: LikelyScore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExplained, setIsExplained] = useState(false);
  return (
    <Row style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {score.status === 'needsAnswers'
          ? t('progress.likelyScore.needsAnswers', { count: score.missingCount })
          : t(`progress.likelyScore.${score.status}`)}
      </Text>
      <IconButton
        isPlain
        icon={Info}
        accessibilityLabel={t('progress.likelyScore.explain')}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <Dialog
          title={t('progress.likelyScore.explain')}
          message={t('progress.likelyScore.method', { maxAgeDays: MAX_AGE_DAYS })}
          actions={[]}
          dismissLabel={t('progress.likelyScore.dismiss')}
          onDismiss={() => setIsExplained(false)}
        >
          <Text color="textMuted">{t('progress.likelyScore.limits')}</Text>
          {score.status === 'ready' && (
            <Text weight="semibold">
              {t('progress.likelyScore.evidence', { count: score.answerCount })}
            </Text>
          )}
        </Dialog>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  note: { flex: 1 },
}));
