import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { Text } from '@/components/ui/Text';
import { FormScrollView } from '@/device/keyboard';
import { space } from '@/theme';

interface WelcomeFrameProps {
  title: string;
  message: string;
  withMark?: boolean;
  children: ReactNode;
}

/** The headerless page of Sign-in and Profile setup. */
export function WelcomeFrame({ title, message, withMark, children }: WelcomeFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingTop: top + space.xl, paddingBottom: bottom + space.xl }]}
    >
      <View style={styles.greeting}>
        {withMark && <Image source={mark} accessibilityLabel="" style={styles.mark} />}
        <Text role="heading" aria-level={1} variant={withMark ? 'display' : 'title'} centered>
          {title}
        </Text>
        <Text ink="secondary" centered>
          {message}
        </Text>
      </View>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl, gap: space.lg },
  greeting: { gap: space.sm, marginBottom: space.sm },
  mark: { alignSelf: 'center', width: 160, height: 160, marginVertical: -space.xl },
});
