import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TEXT_GROWTH, tones, type Tone } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` switches a screen's content, in its header. `pills` picks one value, in a form or card. */
  look?: 'tabs' | 'pills';
  tone?: Tone;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  look = 'pills',
  tone = 'accent',
}: SegmentsProps<Value>): ReactElement {
  const tabs = look === 'tabs';
  const chosenLook = tabs ? { borderBottomColor: tones[tone].ink } : { backgroundColor: tones[tone].fill };
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !tabs && styles.track]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, styles[look], chosen && chosenLook]}
          >
            <Text
              variant={tabs ? 'strong' : 'label'}
              ink={chosen ? 'text' : 'muted'}
              centered
              maxFontSizeMultiplier={TEXT_GROWTH.tight}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  track: { borderRadius: radius.tile, backgroundColor: colors.input },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs },
  tabs: { borderBottomWidth: 3, borderBottomColor: colors.clear },
  pills: { borderRadius: radius.tile },
});
