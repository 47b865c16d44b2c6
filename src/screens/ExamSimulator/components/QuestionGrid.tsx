import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { type AnswerSheet, countMarks } from '../../../domain/exams/answerSheet';
import { type ExamPage, listPageQuestions } from '../../../domain/exams/paper';
import { hasEssayText } from '../../../domain/exams/runningExam';
import { useRunningExam } from '../../../hooks/useExams';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';
import { PageScrollView } from './PageScrollView';

interface QuestionGridProps {
  pages: ExamPage[];
  sheet: AnswerSheet;
  onOpenPage: (pageIndex: number) => void;
}

const NUMBER_WIDTH = 32;

interface CellProps {
  text: string;
  name: string;
  isAnswered: boolean;
  isFlagged?: boolean;
  isCurrent: boolean;
  minWidth: number;
  onPress: () => void;
}

/** The width at which the columns fill the content column, each wide enough for three digits. */
function getCellWidth(windowWidth: number, fontScale: number): number {
  const rowWidth = Math.min(windowWidth, sizes.maxContentWidth) - 2 * sizes.gutter + spacing.sm;
  const minWidth = 2 * spacing.sm + NUMBER_WIDTH * Math.max(fontScale, 1);
  const columnCount = Math.floor(rowWidth / (minWidth + spacing.sm));
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

function Cell({ text, name, isAnswered, isFlagged, isCurrent, minWidth, onPress }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = [
    name,
    t(`exams.simulator.${isAnswered ? 'answered' : 'unanswered'}`),
    isFlagged && t('exams.simulator.flagged'),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { minWidth },
        isAnswered && styles.answered,
        isCurrent && styles.current,
      ]}
    >
      <Text variant="label" color={isAnswered ? 'surface' : 'text'} isTabular>
        {text}
      </Text>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} color="onAccent" size={11} strokeWidth={2.5} />
        </View>
      )}
    </Touchable>
  );
}

export function QuestionGrid({ pages, sheet, onOpenPage }: QuestionGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEssayWritten = useRunningExam(hasEssayText) ?? false;
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = getCellWidth(width, fontScale);
  const marks = countMarks(sheet, pages.flatMap(listPageQuestions));

  function renderCells(page: ExamPage, pageIndex: number) {
    const shared = {
      minWidth: cellWidth,
      isCurrent: pageIndex === sheet.pageIndex,
      onPress: () => onOpenPage(pageIndex),
    };
    if (page.kind === 'essay') {
      const name = t('exams.essay');
      return <Cell key="essay" {...shared} text={name} name={name} isAnswered={isEssayWritten} />;
    }
    return page.entries.map(({ index, number }) => (
      <Cell
        key={index}
        {...shared}
        text={String(number)}
        name={t('exams.simulator.cell', { number })}
        isAnswered={sheet.choices[index] !== undefined}
        isFlagged={sheet.flagged.includes(index)}
      />
    ));
  }

  return (
    <PageScrollView>
      <Row isWrapping>
        <Badge label={t('exams.simulator.answeredCount', { count: marks.answeredCount })} />
        <Badge
          tone="neutral"
          label={t('exams.simulator.unansweredCount', { count: marks.unansweredCount })}
        />
        <Badge
          tone="warning"
          icon={Flag}
          label={t('exams.simulator.flaggedCount', { count: marks.flaggedCount })}
        />
      </Row>
      <View style={styles.grid}>{pages.flatMap(renderCells)}</View>
    </PageScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  cell: {
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  answered: { borderColor: colors.info, backgroundColor: colors.info },
  current: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.text },
  flag: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.warningFill,
  },
}));
