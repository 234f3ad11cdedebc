import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, type Tone } from '@/theme';
import { CharacterCounter, isOverLimit } from './CharacterCounter';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Row } from './Row';

const MAX_HEIGHT = 120;

interface ComposerProps extends Pick<InputProps, 'label' | 'placeholder' | 'autoFocus' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
  limit: number;
  /** Turns Send off. Typing still works, so nothing is lost. */
  disabled?: boolean;
  tone?: Tone;
}

/** The text box and Send button under comments, chats and the coach. */
export function Composer({
  onSend,
  limit,
  disabled = false,
  tone = 'accent',
  ...input
}: ComposerProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const text = input.value.trim();
  const tooLong = isOverLimit(text, limit);
  // Only a browser needs telling. Given a height, iOS stops reporting that of the text, and the box never grows.
  const fitted = Platform.OS === 'web' && { height: input.value === '' ? TOUCH_TARGET : contentHeight };
  return (
    <View style={styles.composer}>
      <CharacterCounter text={text} limit={limit} />
      <Row style={styles.row}>
        <Input
          placeholder={input.label}
          {...input}
          multiline
          invalid={tooLong}
          onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
          style={[styles.input, fitted]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          fill={tone}
          disabled={disabled || tooLong || text === ''}
          onPress={() => onSend(text)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs },
  row: { alignItems: 'flex-end' },
  input: { flex: 1, maxHeight: MAX_HEIGHT, borderRadius: radius.log, paddingHorizontal: space.lg },
});
