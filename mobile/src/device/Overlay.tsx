import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Android's Back button and the browser's Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Lies over the whole app. iOS presents one Modal at a time, and a dialog may follow a sheet, so it gets a window. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  // A phone's keyboard would stay in front of it, typing into a field behind it.
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
