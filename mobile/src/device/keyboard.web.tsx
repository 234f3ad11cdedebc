import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, View as OnKeyboard } from 'react-native';

/** It takes focus, so that arrow keys scroll a page that has no controls. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView tabIndex={0} {...props} />;
}
