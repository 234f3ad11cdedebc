import type { Plan } from '@athlete/core/api/coachPlan';
import { describeDate, shiftDate } from '@athlete/core/calendar';
import {
  datesWithStatus,
  lastDayOf,
  weekIndexOf,
  type TrackedSession,
} from '@athlete/core/coach/planProgress';
import { describeTotals } from '@athlete/core/coach/planWording';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useUnits } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { useTrackedSessions } from '@/hooks/planProgress';
import { space } from '@/theme';
import { DayCard, RaceDayCard } from './DayCard';

const PROPOSED_WEEKS_SHOWN = 2;

interface PlanWeeksProps {
  plan: Plan;
  /** A plan that is only proposed in the thread has no missed sessions, and starts folded up. */
  isSaved: boolean;
}

/** A plan's day cards, under a heading for each week. */
export function PlanWeeks({ plan, isSaved }: PlanWeeksProps): ReactElement {
  const sessions = useTrackedSessions(plan);
  const today = useToday();
  const { units } = useUnits();
  const weekCount = Math.max(weekIndexOf(plan, plan.sessions.at(-1)?.date ?? plan.startDate) + 1, 1);
  const thisWeek = today <= lastDayOf(plan) ? Math.max(weekIndexOf(plan, today), 0) : 0;
  const [openWeeks, setOpenWeeks] = useState([isSaved ? thisWeek : 0]);
  const [showsAll, setShowsAll] = useState(isSaved || weekCount <= PROPOSED_WEEKS_SHOWN + 1);

  const toggle = (week: number): void =>
    setOpenWeeks(openWeeks.includes(week) ? openWeeks.filter((open) => open !== week) : [...openWeeks, week]);

  const toCard = ({ session, status, doneBy }: TrackedSession): ReactElement => (
    <DayCard
      key={session.date}
      session={session}
      status={isSaved || status !== 'missed' ? status : undefined}
      doneBy={doneBy}
      startsOpen={sessions.length === 1 || (isSaved && status === 'today')}
      canStart={isSaved || status === 'today'}
    />
  );

  const toWeek = (week: number): ReactElement => {
    const ofWeek = sessions.filter(({ session }) => weekIndexOf(plan, session.date) === week);
    const doneCount = datesWithStatus(ofWeek, 'done').length;
    const isOpen = openWeeks.includes(week);
    return (
      <View key={week} style={styles.list}>
        <ListRow
          title={`Week ${week + 1} · ${describeDate(shiftDate(plan.startDate, week * 7), 'dayMonth')}`}
          detail={
            ofWeek.length > 0
              ? describeTotals(
                  ofWeek.map(({ session }) => session),
                  units,
                )
              : 'Rest'
          }
          aria-expanded={isOpen}
          onPress={() => toggle(week)}
          style={styles.week}
          trailing={
            <Row>
              {doneCount > 0 && (
                <Chip label={`${doneCount}/${ofWeek.length}`} icon="checkmark" tone="success" />
              )}
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} ink="muted" />
            </Row>
          }
        />
        {isOpen && ofWeek.map(toCard)}
      </View>
    );
  };

  return (
    <View style={styles.list}>
      {weekCount === 1
        ? sessions.map(toCard)
        : Array.from({ length: showsAll ? weekCount : PROPOSED_WEEKS_SHOWN }, (_, week) => toWeek(week))}
      {!showsAll && (
        <Button
          label={`Show all ${weekCount} weeks`}
          tone="plan"
          look="plain"
          size="compact"
          onPress={() => setShowsAll(true)}
        />
      )}
      {plan.race && <RaceDayCard race={plan.race} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  week: { paddingLeft: space.xs, paddingRight: space.md, paddingVertical: space.xs },
});
