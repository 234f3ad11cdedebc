import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyNotice({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyNoticeProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={34} ink={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="section" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text ink="secondary" centered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  actions: { width: '100%', maxWidth: 280, marginTop: space.md, gap: space.sm },
});
