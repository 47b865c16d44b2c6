import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/atoms/Badge';
import { useCardStyles } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { Row, Stack } from '../../components/atoms/Layout';
import { RowTile } from '../../components/atoms/RowTile';
import { Text } from '../../components/atoms/Text';
import { Touchable } from '../../components/atoms/Touchable';
import { measureFormat } from '../../domain/exams/mockExam';
import type { ExamFormat } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDurationText, useFormatShortfall } from '../../hooks/useExams';
import { joinDetails } from '../../i18n/format';

export function FormatCard({ format, isGoal }: { format: ExamFormat; isGoal: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const getDurationText = useDurationText();
  const shortfall = useFormatShortfall(format);
  const { questionCount, essayCount, timeLimitMin } = measureFormat(format);
  return (
    <Touchable
      onPress={() => navigation.navigate('MockExamIntro', { formatId: format.id })}
      style={[cardStyles.surface, cardStyles.padded]}
    >
      <Row gap="md">
        <RowTile icon={ClipboardList} tone={isGoal ? 'accent' : 'info'} />
        <Stack gap="none" isFlexible>
          <Text variant="heading">{format.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t('common.questions', { count: questionCount }),
              essayCount > 0 && t('exams.essays', { count: essayCount }),
              getDurationText(timeLimitMin),
            )}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      <Text variant="caption" color="textMuted">
        {format.description}
      </Text>
      {(isGoal || shortfall) && (
        <Row isWrapping>
          {isGoal && <Badge tone="accent" label={t('exams.mock.yourExam')} />}
          {shortfall?.isFilledByPremium && (
            <Badge icon={Lock} label={t('exams.mock.needsPremium')} />
          )}
          {shortfall?.isFilledByPremium === false && (
            <Badge tone="warning" label={t('exams.mock.unavailable')} />
          )}
        </Row>
      )}
    </Touchable>
  );
}
