import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAttempt } from '@/hooks/gate';
import { useIsOnline } from '@/hooks/online';
import { colors, radius, space } from '@/theme';

export const ComposerRow = memo(function ComposerRow(): ReactElement {
  const attempt = useAttempt();
  return (
    <Row style={styles.row}>
      <Touchable
        disabled={!useIsOnline()}
        style={styles.prompt}
        onPress={() => void attempt({ action: 'post' })}
      >
        <Text ink="secondary" style={styles.words}>
          Post a photo or video
        </Text>
        <Icon name="camera-outline" ink="accent" />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.log + 2,
    backgroundColor: colors.input,
  },
  words: { flex: 1 },
});
