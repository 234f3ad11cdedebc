import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { colors, tones } from '@/theme';
import { linking } from './links';
import { RootStack } from './RootStack';

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tones.accent.ink,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
  },
};

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => 'Athlete' }}
      onReady={onReady}
    >
      <RootStack />
    </NavigationContainer>
  );
}
