import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/announcement';
import { space } from '@/theme';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Any form control with its label above, and its error or hint beneath. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" ink="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
