import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { ReportButton } from '../../../components/organisms/ItemActions';
import { type AnswerSheet, toggleFlag } from '../../../domain/exams/answerSheet';
import type { PageQuestion } from '../../../domain/exams/paper';
import { useRuntime } from '../../../hooks/useRuntime';
import { createStylesHook, radii, spacing } from '../../../theme';

export function QuestionToolbar({ entry, sheet }: { entry: PageQuestion; sheet: AnswerSheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { examRunner } = useRuntime();
  const isFlagged = sheet.flagged.includes(entry.index);
  const color = isFlagged ? 'warning' : 'text';
  return (
    <Row isSpread>
      <Touchable
        role="checkbox"
        aria-label={t('exams.simulator.flag')}
        aria-checked={isFlagged}
        onPress={() => examRunner.updateSheet((current) => toggleFlag(current, entry.index))}
        style={[styles.flag, isFlagged && styles.flagged]}
      >
        <Icon icon={Flag} color={color} size={16} />
        <Text variant="label" color={color}>
          {t(`exams.simulator.${isFlagged ? 'flagged' : 'flag'}`)}
        </Text>
      </Touchable>
      <ReportButton itemId={entry.question.itemId} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  flagged: { borderColor: colors.warningSurface, backgroundColor: colors.warningSurface },
}));
