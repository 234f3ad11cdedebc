import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, FormScrollView, OnKeyboard } from '@/device/keyboard';
import { colors, space } from '@/theme';
import { Header, type HeaderProps } from './Header';

interface ScreenFrameProps extends HeaderProps {
  /** False when the content is a list or a map that fills the screen and scrolls by itself. */
  scroll?: boolean;
  /** A narrower gutter, to leave room for a table. */
  tight?: boolean;
  /** Between header and content, from edge to edge: an OfflineBanner or another Notice. */
  banner?: ReactNode;
  /** Pinned to the bottom, above the keyboard: the main button or a Composer. */
  footer?: ReactNode;
  /** Pinned like the footer, but with no ground of its own, so it may draw nothing. */
  dock?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, content and footer, clear of notches and the keyboard. */
export function Screen({
  scroll = true,
  tight,
  banner,
  footer,
  dock,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // Under a tab, the tab bar already covers the home indicator.
  const homeInset = header.isTab ? 0 : insets.bottom;
  const top = (
    <>
      <Header {...header} />
      {banner}
    </>
  );
  const foot = (
    <>
      {dock}
      <View style={[footer ? styles.footerGround : null, { paddingBottom: homeInset }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </>
  );

  if (!scroll) {
    return (
      <AboveKeyboard homeInset={homeInset} style={styles.page}>
        {top}
        <View style={styles.filled}>{children}</View>
        {foot}
      </AboveKeyboard>
    );
  }
  return (
    <View style={styles.page}>
      {top}
      <FormScrollView
        homeInset={homeInset}
        footerHeight={footerHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrolled, tight && styles.tight]}
      >
        {children}
      </FormScrollView>
      <OnKeyboard
        homeInset={homeInset}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - homeInset)}
      >
        {foot}
      </OnKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1, padding: space.lg, paddingBottom: space.xxl, gap: space.lg },
  tight: { padding: space.md, gap: space.md },
  filled: { flex: 1 },
  footerGround: { backgroundColor: colors.surface },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
