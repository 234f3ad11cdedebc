import type { Plan } from '@athlete/core/api/coachPlan';
import { describeDay, type LocalDate } from '@athlete/core/calendar';
import { followedNote, type TrackedSession } from '@athlete/core/coach/planProgress';
import { describeRace, describeSession, nameRace } from '@athlete/core/coach/planWording';
import type { DistanceUnit } from '@athlete/core/units';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { usePlanNotes } from '@/hooks/planNotes';
import { useSessionStart, useTrackedSessions, type Startable } from '@/hooks/planProgress';

interface Agenda {
  title: string;
  detail: string;
  toStart?: Startable;
  isDone?: boolean;
}

function agendaOf(
  plan: Plan,
  sessions: readonly TrackedSession[],
  today: LocalDate,
  unit: DistanceUnit,
): Agenda {
  if (plan.race?.date === today) {
    const { distanceM } = plan.race;
    return {
      title: 'Race day',
      detail: describeRace(plan.race, unit),
      toStart: { type: 'run', title: nameRace(distanceM, unit), distanceM },
    };
  }
  const todays = sessions.find(({ session }) => session.date === today);
  if (todays?.status === 'today') {
    return {
      title: todays.session.title,
      detail: describeSession(todays.session, unit),
      toStart: todays.session,
    };
  }
  const next = sessions.find(({ status }) => status === 'upcoming')?.session;
  const detail = next
    ? `Next: ${next.title} · ${describeDay(next.date, today)}`
    : 'No sessions left in this plan';
  return todays
    ? { title: `${todays.session.title}: done`, detail, isDone: true }
    : { title: 'Rest day', detail };
}

/** What the followed plan holds for today. Nothing shows without one. */
export function TodaySessionCard(): ReactElement | null {
  const today = useToday();
  const note = followedNote(usePlanNotes().notes, today);
  const sessions = useTrackedSessions(note?.plan);
  const { units } = useUnits();
  const navigation = useNavigation();
  const start = useSessionStart();
  if (!note?.plan) return null;

  const { title, detail, toStart, isDone } = agendaOf(note.plan, sessions, today, units);
  return (
    <Card fill="plan">
      <Row gap="md">
        <Touchable onPress={() => navigation.navigate('PlanNote', { noteId: note.id })} style={styles.words}>
          <Text variant="caption">Today’s plan</Text>
          <Text variant="section">{title}</Text>
          <Text variant="small">{detail}</Text>
        </Touchable>
        {toStart ? (
          <Button label="Start" icon="play" tone="neutral" size="compact" onPress={() => start(toStart)} />
        ) : (
          <Icon name={isDone ? 'checkmark-circle' : 'moon'} size={28} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
