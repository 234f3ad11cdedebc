import type { Plan } from '@athlete/core/api/coachPlan';
import { describeSpan, describeTotals } from '@athlete/core/coach/planWording';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';

interface PlanCardProps {
  plan: Plan;
  icon?: IconName;
  onPress?: () => void;
  children?: ReactNode;
}

/** A plan's title, dates and totals on the plan colour. */
export function PlanCard({ plan, icon, onPress, children }: PlanCardProps): ReactElement {
  const { units } = useUnits();
  return (
    <Card fill="plan" onPress={onPress}>
      <Row>
        <Fill>
          <Text variant="caption">{describeSpan(plan)}</Text>
          <Text variant="section">{plan.title}</Text>
          <Text variant="small">{describeTotals(plan.sessions, units)}</Text>
        </Fill>
        {icon && <Icon name={icon} size={20} />}
      </Row>
      {children}
    </Card>
  );
}
