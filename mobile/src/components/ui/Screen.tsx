import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, FormScrollView } from '@/device/keyboard';
import { colors, space } from '@/theme';
import { Header, type HeaderProps } from './Header';

interface ScreenFrameProps extends HeaderProps {
  /** False when the content is a list or a map that fills the screen and scrolls by itself. */
  scroll?: boolean;
  /** Between header and content, from edge to edge: an OfflineBanner or another Notice. */
  banner?: ReactNode;
  /** Pinned to the bottom, above the keyboard: the main button or a Composer. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, content and footer, clear of notches and the keyboard. */
export function Screen({
  scroll = true,
  banner,
  footer,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar already covers the home indicator.
  const paddingBottom = header.isTab ? 0 : insets.bottom;
  const content = scroll ? (
    <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
      {children}
    </FormScrollView>
  ) : (
    <View style={styles.filled}>{children}</View>
  );

  return (
    <AboveKeyboard style={styles.page}>
      <Header {...header} />
      {banner}
      {content}
      <View style={[footer ? styles.footerGround : null, { paddingBottom }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1, padding: space.lg, paddingBottom: space.xxl, gap: space.lg },
  filled: { flex: 1 },
  footerGround: { backgroundColor: colors.surface },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
