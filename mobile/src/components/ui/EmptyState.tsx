import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainFailure } from '@/api/client';
import { radius, space, tones, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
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

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="That didn’t load"
      message={explainFailure(error)}
    >
      <Button label="Retry" icon="refresh" onPress={() => void onRetry()} />
    </EmptyState>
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
