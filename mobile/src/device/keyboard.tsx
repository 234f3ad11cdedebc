import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to the room above the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Keeps the focused field, and the error beneath it, in view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={space.xxl * 3} {...props} />;
}
