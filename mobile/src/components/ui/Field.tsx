import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CharacterCounter } from './CharacterCounter';
import { Input, type InputProps } from './Input';
import { Labelled, type LabelledProps } from './Labelled';

export interface FieldProps extends InputProps, LabelledProps {
  /** Shows a counter near this many characters. Nothing typed is cut off. */
  limit?: number;
}

export function Field({ hint, error, limit, style, ...input }: FieldProps): ReactElement {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input invalid={Boolean(error)} {...input} style={[input.multiline && styles.multiline, style]} />
      {limit !== undefined && <CharacterCounter text={input.value ?? ''} limit={limit} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, textAlignVertical: 'top' } });
