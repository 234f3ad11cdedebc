import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, tones, type Ink, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  ink?: Ink;
  /** Sets the icon on a solid disc. */
  fill?: Tone;
}

export function IconButton({ icon, label, ink, fill, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, fill && { backgroundColor: tones[fill].fill }, style]}
    >
      <Icon name={icon} size={fill ? 22 : 24} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
