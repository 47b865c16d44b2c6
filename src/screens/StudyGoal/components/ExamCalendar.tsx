import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AnnouncedText } from '../../../components/atoms/AnnouncedText';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { toLocalDate } from '../../../domain/dates';
import { formatLongDate, formatMonth } from '../../../i18n/format';
import { radii, sizes, spacing, useColors, usePaletteName } from '../../../theme';

interface ExamCalendarProps {
  today: string;
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

/** The month controls above replace the library's, whose arrows are under 44 points. */
const NoHeader = () => null;

/** The library passes a day no custom props, and a new `dayComponent` would remount every day. */
const SelectionContext = createContext<ExamCalendarProps | null>(null);

function Day(props: { date?: DateData }) {
  const colors = useColors();
  const selection = useContext(SelectionContext);
  if (!selection || !props.date) return null;
  const { today, selectedDate, onSelect } = selection;
  const date = props.date.dateString;
  const isSelected = date === selectedDate;
  const isPast = date < today;
  const unselectedColor = date === today ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isPast && styles.pastDay,
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        weight={isSelected || date === today ? 'bold' : 'medium'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.4}
      >
        {parseISO(date).getDate()}
      </Text>
    </Touchable>
  );
}

export function ExamCalendar(props: ExamCalendarProps) {
  const { today, selectedDate } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const paletteName = usePaletteName();
  const [month, setMonth] = useState(selectedDate && selectedDate > today ? selectedDate : today);
  const moveMonth = (offset: number) =>
    setMonth(toLocalDate(addMonths(parseISO(month), offset).getTime()));
  const weekdays = t('studyGoal.weekdays', { returnObjects: true });
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconButton
          isPlain
          icon={ChevronLeft}
          accessibilityLabel={t('studyGoal.previousMonth')}
          isDisabled={formatMonth(month) === formatMonth(today)}
          onPress={() => moveMonth(-1)}
        />
        <AnnouncedText variant="heading" maxFontSizeMultiplier={1.4}>
          {formatMonth(month)}
        </AnnouncedText>
        <IconButton
          isPlain
          icon={ChevronRight}
          accessibilityLabel={t('studyGoal.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="badge"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      <SelectionContext value={props}>
        {/* The calendar reads its theme only when it mounts. */}
        <Calendar
          key={paletteName}
          initialDate={month}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </SelectionContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    // On the narrowest phone the card extends into the gutters, so that no two days overlap.
    minWidth: daysInWeek * sizes.touchTarget + 2,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
  day: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pastDay: { opacity: 0.35 },
});
