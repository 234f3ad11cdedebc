import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from '@/device/keyboard';
import { space } from '@/theme';

/** The editor's page, with a narrower gutter than other screens to leave room for the sets. */
export function EditorScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, paddingBottom: space.xxl, gap: space.md } });
