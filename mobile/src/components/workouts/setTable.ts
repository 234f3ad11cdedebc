import type { UnitChoice } from '@athlete/core/units';
import type { SetField } from '@athlete/core/workouts/cells';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';

/** The columns that the heading and every row of sets share. */
export const setTable = StyleSheet.create({
  row: { paddingLeft: space.xs, paddingRight: space.sm },
  edge: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  lastTime: { flex: 1.15, minWidth: 0, justifyContent: 'center' },
  cell: { flex: 1 },
});

/** With more columns than this, last time's numbers no longer fit beside them. */
export const MAX_FIELDS_BESIDE_LAST_TIME = 2;

export function columnName(field: SetField, { units, weightUnit }: UnitChoice): string {
  return { weightKg: weightUnit, distanceM: units, reps: 'reps', seconds: 'time' }[field];
}
