import { Fragment } from 'react';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { PRACTICE_TARGET_PCT } from '../../../domain/exams/results';
import type { ExamSummary } from '../../../domain/progressRecords';
import { fonts, typography, useColors } from '../../../theme';
import { AXIS_WIDTH, CHART_HEIGHT, computeChartLayout } from './chartLayout';

interface MarkerProps {
  exam: ExamSummary;
  x: number;
  y: number;
  isLatest: boolean;
  isDense: boolean;
}

/** An expired exam is a square. A dense chart marks only those, and the latest exam. */
function Marker({ exam, x, y, isLatest, isDense }: MarkerProps) {
  const colors = useColors();
  const regularRadius = isDense ? 2.5 : 4;
  const radius = isLatest ? 6 : regularRadius;
  if (exam.state === 'expired') {
    const size = 2 * radius;
    return (
      <Rect
        x={x - radius}
        y={y - radius}
        width={size}
        height={size}
        rx={1.5}
        fill={colors.warningFill}
      />
    );
  }
  if (isDense && !isLatest) return null;
  const fill = exam.scorePct >= PRACTICE_TARGET_PCT ? colors.accent : colors.surface;
  return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={colors.text} strokeWidth={1.75} />;
}

export function ScoreChart({ exams, width }: { exams: ExamSummary[]; width: number }) {
  const colors = useColors();
  const scores = exams.map(({ scorePct }) => scorePct);
  const { tickPcts, isDense, getX, getY } = computeChartLayout(scores, width);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {tickPcts.map((pct) => (
        <Fragment key={pct}>
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={getY(pct)}
            y2={getY(pct)}
            stroke={pct === PRACTICE_TARGET_PCT ? colors.progressFill : colors.border}
            strokeDasharray={pct === PRACTICE_TARGET_PCT ? [5, 4] : undefined}
          />
          <SvgText
            y={getY(pct) + 4}
            fill={colors.textMuted}
            fontFamily={fonts.regular}
            fontSize={typography.badge.fontSize}
          >
            {pct}
          </SvgText>
        </Fragment>
      ))}
      <Polyline
        points={scores.map((scorePct, index) => `${getX(index)},${getY(scorePct)}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={isDense ? 1.25 : 2.25}
        strokeLinejoin="round"
      />
      {exams.map((exam, index) => (
        <Marker
          key={exam.id}
          exam={exam}
          x={getX(index)}
          y={getY(exam.scorePct)}
          isLatest={index === exams.length - 1}
          isDense={isDense}
        />
      ))}
    </Svg>
  );
}
