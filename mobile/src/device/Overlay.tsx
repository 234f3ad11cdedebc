import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Android's Back button and the browser's Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Lies over the whole app. iOS presents one Modal at a time, and a dialog may follow a sheet, so it gets a window. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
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
