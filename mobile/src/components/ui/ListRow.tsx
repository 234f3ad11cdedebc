import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  ink?: Ink;
  /** Stands in for the icon, as an avatar does. */
  leading?: ReactNode;
  /** Stands in for the chevron of a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  /** Shortens the title and detail to this many lines each, as for names that people chose. */
  lines?: number;
  /** Limits how far large text enlarges the title, for a row that does not scroll. */
  growth?: number;
}

export function ListRow({
  title,
  detail,
  icon,
  ink,
  leading,
  trailing,
  lines,
  growth,
  style,
  ...press
}: ListRowProps): ReactElement {
  const chevron = press.onPress && <Icon name="chevron-forward" size={18} ink="muted" />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} ink={ink ?? 'secondary'} />)}
      <Fill>
        <Text variant="strong" ink={ink} numberOfLines={lines} maxFontSizeMultiplier={growth}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" ink="muted" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </Fill>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return press.onPress ? (
    <Touchable {...press} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'growth' | 'disabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and has one label. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
    />
  );
}

function SwitchMark({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.accent.fill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.text },
});
