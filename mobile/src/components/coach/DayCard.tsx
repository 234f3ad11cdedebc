import type { PlanSession, Race } from '@athlete/core/api/coachPlan';
import { describeDate, type LocalDate } from '@athlete/core/calendar';
import type { LoggedSession, SessionStatus } from '@athlete/core/coach/planProgress';
import { describeRace, describeSession } from '@athlete/core/coach/planWording';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/hooks/account';
import { useSessionStart } from '@/hooks/planProgress';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { SessionDetail } from './SessionDetail';

const TYPE_TONES: Record<PlanSession['type'], Tone> = {
  run: 'run',
  strength: 'workout',
  cardio: 'info',
  mobility: 'info',
};

const STATUS_CHIPS: Partial<Record<SessionStatus, { label: string; tone: Tone; icon?: IconName }>> = {
  done: { label: 'Done', tone: 'success', icon: 'checkmark' },
  missed: { label: 'Missed', tone: 'warning' },
  today: { label: 'Today', tone: 'plan' },
};

interface DayCardProps {
  session: PlanSession;
  status?: SessionStatus;
  doneBy?: LoggedSession;
  startsOpen: boolean;
  canStart: boolean;
}

export function DayCard({ session, status, doneBy, startsOpen, canStart }: DayCardProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  const { units } = useUnits();
  const navigation = useNavigation();
  const start = useSessionStart();
  const summary = describeSession(session, units);
  const chip = status && STATUS_CHIPS[status];

  const showLogged = ({ id, type }: LoggedSession): void =>
    type === 'run'
      ? navigation.navigate('RunDetail', { runId: id })
      : navigation.navigate('Workout', { workoutId: id });

  return (
    <View style={[styles.card, status === 'today' && styles.today]}>
      <Touchable
        aria-expanded={open}
        aria-label={[describeDate(session.date, 'weekday'), session.title, summary, chip?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => setOpen(!open)}
        style={styles.heading}
      >
        <DateTile date={session.date} tone={TYPE_TONES[session.type]} />
        <Fill>
          <Row wrap style={styles.title}>
            <Text variant="strong" style={styles.shrinks}>
              {session.title}
            </Text>
            {chip && <Chip {...chip} />}
          </Row>
          <Text variant="small" ink="secondary">
            {summary}
          </Text>
        </Fill>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} ink="muted" />
      </Touchable>
      {open && (
        <View style={styles.detail}>
          <SessionDetail session={session} />
          {doneBy && (
            <Button
              label="See what you logged"
              look="tinted"
              tone="success"
              onPress={() => showLogged(doneBy)}
            />
          )}
          {canStart && !doneBy && (
            <Button
              label={status === 'today' ? 'Start' : 'Do it today'}
              icon="play"
              tone="plan"
              look={status === 'today' ? 'solid' : 'tinted'}
              onPress={() => start(session)}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function RaceDayCard({ race }: { race: Race }): ReactElement {
  const { units } = useUnits();
  return (
    <View style={[styles.card, styles.heading]}>
      <DateTile date={race.date} tone="plan" />
      <Fill>
        <Text variant="strong">Race day, {describeDate(race.date, 'dayMonth')}</Text>
        <Text variant="small" ink="secondary">
          {describeRace(race, units)}
        </Text>
      </Fill>
      <Icon name="flag" size={18} ink="plan" />
    </View>
  );
}

function DateTile({ date, tone }: { date: LocalDate; tone: Tone }): ReactElement {
  const [weekday, day] = describeDate(date, 'weekday').split(' ');
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Text variant="caption">{weekday}</Text>
      <Text variant="section">{day}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  today: { borderColor: tones.plan.ink },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  title: { rowGap: 0 },
  shrinks: { flexShrink: 1 },
  tile: { minWidth: 48, alignItems: 'center', padding: space.xs, borderRadius: radius.tile },
  detail: { padding: space.md, paddingTop: space.xs, gap: space.md },
});
