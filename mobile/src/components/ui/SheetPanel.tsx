import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { Overlay } from '@/device/Overlay';
import { colors, COLUMN_WIDTH, radius, space } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** No side padding, for ListRows. */
  flush?: boolean;
  /** Closing would lose typed text, so it asks first and a swipe does not close it. */
  holdsTyping?: boolean;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, flush, holdsTyping, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Scrim onPress={onClose} />
        <AboveKeyboard style={styles.column}>
          <View style={styles.room}>
            <BottomSheet
              enablePanDownToClose={!holdsTyping}
              // The slack for over-dragging lets a browser scroll the sheet off its footing.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              onClose={onClose}
              topInset={insets.top + space.xl}
              animationConfigs={{ duration: 180 }}
              // The library's defaults announce the whole sheet as one slider.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backgroundComponent={null}
              handleComponent={Handle}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.ground}>
                <Row style={styles.heading}>
                  <Text role="heading" aria-level={2} variant="section" style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" ink="secondary" onPress={onClose} />
                </Row>
                <View style={[!flush && styles.padded, { paddingBottom: insets.bottom + space.lg }]}>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </AboveKeyboard>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  ground: { backgroundColor: colors.surface },
  handle: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.log,
    borderTopRightRadius: radius.log,
    backgroundColor: colors.surface,
  },
  grip: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  padded: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
});
