import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { AboveKeyboard, FormScrollView, OnKeyboard } from '@/device/keyboard';
import { Overlay } from '@/device/Overlay';
import { Composer } from './Composer';
import { Field } from './Field';
import { Screen } from './Screen';

test('a form makes room for the keyboard once, and keeps its field clear of the footer', () => {
  render(
    <Screen title="Form" footer={<Field label="Footer" />}>
      <Field label="Notes" />
    </Screen>,
    { wrapper: NavigationContainer },
  );
  fireEvent(screen.UNSAFE_getByType(OnKeyboard), 'layout', { nativeEvent: { layout: { height: 140 } } });

  expect(screen.UNSAFE_queryByType(AboveKeyboard)).toBeNull();
  expect(screen.UNSAFE_getByType(FormScrollView).props.footerHeight).toBe(140);
});

test('a composer is left to grow with its text', () => {
  render(
    <Composer label="Message" value={'One\nTwo'} limit={100} onChangeText={jest.fn()} onSend={jest.fn()} />,
  );
  expect(StyleSheet.flatten(screen.getByLabelText('Message').props.style)).not.toHaveProperty('height');
});

test('a sheet or dialog puts the keyboard away', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(
    <Overlay label="Question" onDismiss={jest.fn()}>
      {null}
    </Overlay>,
  );
  expect(dismiss).toHaveBeenCalled();
});

test('a field’s error is spoken while the athlete is still in the field', () => {
  render(<Field label="Distance" error="Type a number." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Type a number.');
});
