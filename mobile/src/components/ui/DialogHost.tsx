import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Overlay } from '@/device/Overlay';
import { useDialogStore } from '@/stores/dialog';
import { colors, radius, space } from '@/theme';
import { Button } from './Button';
import { Scrim } from './Scrim';
import { Text } from './Text';

const CHOICE_TONES = { primary: 'accent', secondary: 'neutral', danger: 'danger' } as const;

/** Shows the question that `ask` puts. */
export function DialogHost(): ReactElement | null {
  const question = useDialogStore((state) => state.question);
  if (!question) return null;
  const dismiss = (): void => question.settle(null);

  return (
    <Overlay label={question.title} onDismiss={dismiss}>
      <View style={styles.centre}>
        <Scrim onPress={dismiss} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="section">
            {question.title}
          </Text>
          {question.message !== undefined && <Text ink="secondary">{question.message}</Text>}
          <View style={styles.choices}>
            {question.choices.map(({ answer, label, look = 'primary' }) => (
              <Button
                key={answer}
                label={label}
                tone={CHOICE_TONES[look]}
                onPress={() => question.settle(answer)}
              />
            ))}
            <Button label={question.cancelLabel ?? 'Cancel'} tone="neutral" look="plain" onPress={dismiss} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.sm },
  choices: { marginTop: space.md, gap: space.sm },
});
