import type { ExerciseTrend } from '@athlete/core/api/progress';
import { pluralize } from '@athlete/core/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';

interface TrendChooserProps {
  trends: readonly ExerciseTrend[];
  chosen: string;
  onChoose: (name: string) => void;
}

export function TrendChooser({ trends, chosen, onChoose }: TrendChooserProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={chosen}
        aria-label={`Exercise: ${chosen}`}
        trailing={<Icon name="chevron-down" size={18} ink="secondary" />}
        onPress={() => setOpen(true)}
        style={styles.field}
      />
      {open && (
        <Sheet flush title="Choose an exercise" onClose={() => setOpen(false)}>
          {trends.map(({ name, points }) => (
            <ListRow
              key={name}
              title={name}
              detail={pluralize(points.length, 'workout')}
              trailing={name === chosen ? <Icon name="checkmark" ink="accent" /> : null}
              onPress={() => {
                setOpen(false);
                onChoose(name);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    marginBottom: -space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.input,
  },
});
