import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TEXT_GROWTH, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small label: coloured text on its tint. */
export function Chip({ label, tone = 'accent', icon }: ChipProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text
        variant="caption"
        ink={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_GROWTH.tight}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

interface ChoiceChipProps extends ChipProps {
  /** Leave it out for a chip that acts at once, like a suggested prompt. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A chip that can be tapped: a filter, an option or a suggestion. */
export function ChoiceChip({
  label,
  tone = 'accent',
  icon,
  selected,
  ...press
}: ChoiceChipProps): ReactElement {
  const resting = selected === undefined ? tone : 'neutral';
  const ink = selected ? 'text' : resting;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...press}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.choice, { backgroundColor: selected ? tones[tone].fill : tones[resting].tint }]}
      >
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center', maxWidth: '100%' },
  choice: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.log,
  },
});
