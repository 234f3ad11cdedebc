import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, TEXT_GROWTH } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A tab's own screen has a large title and no Back. */
  isTab?: boolean;
  /** Stands in for going back. */
  onBack?: () => void;
  /** IconButtons or a compact Button, on the right. */
  actions?: ReactNode;
  /** Stays with the header: Segments, a search field or a progress bar. */
  underHeader?: ReactNode;
}

export function Header({ title, isTab = false, onBack, actions, underHeader }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap="xs" style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && (
          <IconButton icon="arrow-back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={isTab ? 'title' : 'section'}
          numberOfLines={1}
          maxFontSizeMultiplier={TEXT_GROWTH.tight}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Row>
      {underHeader}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  bar: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.sm },
  tabBar: { paddingLeft: space.lg },
  title: { flex: 1 },
});
