import type { EntryKind } from '@athlete/core/api/training';
import { describeDate, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { isWorkout, type LogEntry } from '@athlete/core/progress/log';
import { pluralize } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index would bring its agenda, timeline and list views along.
import Calendar from 'react-native-calendars/src/calendar';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space, tones } from '@/theme';
import { KindDot } from './KindLegend';

const THEME = { calendarBackground: colors.clear, weekVerticalMargin: 1 };
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const NoHeader = (): null => null;

interface MonthCalendarProps {
  /** As `YYYY-MM`. */
  month: string;
  today: LocalDate;
  chosen: LocalDate;
  entries: readonly LogEntry[];
  onChoose: (date: LocalDate) => void;
  onTurn: (month: string) => void;
}

export function MonthCalendar({
  month,
  today,
  chosen,
  entries,
  onChoose,
  onTurn,
}: MonthCalendarProps): ReactElement {
  const first = `${month}-01`;
  const turnBy = (days: number): void => onTurn(shiftDate(first, days).slice(0, 7));

  const renderDay = ({
    date: { dateString: day = '' } = {},
  }: {
    date?: { dateString?: string };
  }): ReactElement => {
    const own = entries.filter((entry) => entry.date === day);
    const workouts = own.filter(isWorkout).length;
    const counts: [EntryKind, number][] = [
      ['workout', workouts],
      ['run', own.length - workouts],
    ];
    const kinds = counts.filter(([, count]) => count > 0);
    return (
      <Touchable
        aria-label={[describeDate(day, 'full'), ...kinds.map(([kind, count]) => pluralize(count, kind))].join(
          ', ',
        )}
        onPress={() => onChoose(day)}
        style={[
          styles.day,
          own.length > 0 && styles.trained,
          day === today && styles.today,
          day === chosen && styles.chosen,
        ]}
      >
        <Text
          variant="label"
          ink={own.length > 0 || day === chosen ? 'text' : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
        <Row gap="xs" style={styles.dots}>
          {kinds.map(([kind]) => (
            <KindDot key={kind} kind={kind} />
          ))}
        </Row>
      </Touchable>
    );
  };

  return (
    <View style={styles.calendar}>
      <Row style={styles.edges}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turnBy(-1)} />
        <Fill>
          <Text role="heading" aria-level={2} aria-live="polite" variant="section" centered>
            {describeDate(first, 'month')}
          </Text>
        </Fill>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turnBy(31)} />
      </Row>
      <Row aria-hidden style={[styles.edges, styles.weekdays]}>
        {WEEKDAYS.map((name) => (
          <Fill key={name}>
            <Text variant="caption" ink="muted" centered maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
          </Fill>
        ))}
      </Row>
      <Calendar
        key={first}
        initialDate={first}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        customHeader={NoHeader}
        dayComponent={renderDay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It runs from edge to edge, so that seven days of 44 points fit the narrowest phone.
  calendar: { marginHorizontal: -space.lg, marginTop: -space.sm, gap: space.xs },
  edges: { paddingHorizontal: 5 },
  weekdays: { gap: 0 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radius.tile,
  },
  trained: { backgroundColor: colors.surface },
  today: { borderColor: tones.accent.ink },
  chosen: { backgroundColor: tones.accent.fill },
  dots: { height: space.sm },
});
