import type { AccountChanges } from '@athlete/core/api/accounts';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Labelled } from '@/components/ui/Labelled';
import { SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useAccount, useAccountChange } from '@/hooks/account';
import { showFailure } from '@/stores/toast';

const DISTANCE_UNITS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;
const WEIGHT_UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function TrainingPreferences(): ReactElement | null {
  const account = useAccount();
  const change = useAccountChange();
  if (!account) return null;

  const shown = { ...account, ...(change.isPending ? change.variables : undefined) };
  const save = (changes: AccountChanges): void => change.mutate(changes, { onError: showFailure });
  return (
    <>
      <Section title="Units">
        <Card>
          <Labelled label="Distance">
            <Segments
              label="Distance"
              options={DISTANCE_UNITS}
              value={shown.units}
              onChange={(units) => save({ units })}
            />
          </Labelled>
          <Labelled label="Weight">
            <Segments
              label="Weight"
              options={WEIGHT_UNITS}
              value={shown.weightUnit}
              onChange={(weightUnit) => save({ weightUnit })}
            />
          </Labelled>
        </Card>
      </Section>
      <Section title="Run map">
        <Card flush>
          <SwitchRow
            title="Hide the start/end 200 m"
            detail="Keeps your door off a screenshot. Only you ever see your routes."
            value={shown.hideRouteEnds}
            onChange={(hideRouteEnds) => save({ hideRouteEnds })}
          />
        </Card>
      </Section>
    </>
  );
}
