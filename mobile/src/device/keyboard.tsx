import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { space } from '@/theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

interface Foot {
  /** The blank room at the foot that clears the home indicator, which the keyboard may cover. */
  homeInset?: number;
}

/** Room for the error beneath a field. */
const FIELD_MARGIN = space.xxl * 2;

/** Shrinks to the room above the keyboard. A FormScrollView inside it would make that room twice. */
export function AboveKeyboard({ homeInset = 0, ...view }: ViewProps & Foot): ReactElement {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeInset} {...view} />;
}

/** Rises with the keyboard, over whatever lies above it. */
export function OnKeyboard({ homeInset = 0, ...view }: ViewProps & Foot): ReactElement {
  return <KeyboardStickyView offset={{ opened: homeInset }} {...view} />;
}

/** Keeps the focused field in view, above the keyboard and a footer that rides on it. */
export function FormScrollView({
  homeInset = 0,
  footerHeight = 0,
  ...scroll
}: ScrollViewProps & Foot & { footerHeight?: number }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MARGIN}
      extraKeyboardSpace={-homeInset}
      {...scroll}
    />
  );
}
