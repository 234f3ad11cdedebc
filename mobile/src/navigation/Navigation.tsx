import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SignUpPrompt } from '@/components/account/SignUpPrompt';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import type { Routes } from '@/routes';
import { browseAsGuest, useGateStore } from '@/stores/gate';
import { useReportStore } from '@/stores/report';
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

const navigator = createNavigationContainerRef<Routes>();

/** Someone who follows a shared link came to see it, so Sign-in does not stand in the way. */
function letLinkThrough(): void {
  const { signingIn, codeSentTo, waiting } = useGateStore.getState();
  const opened = navigator.getCurrentRoute()?.name;
  if (signingIn && !codeSentTo && !waiting && (opened === 'Post' || opened === 'Profile')) browseAsGuest();
}

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  const [interruptedPlace] = useState(() => useGateStore.getState().waiting?.place);
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      initialState={interruptedPlace}
      documentTitle={{ formatter: () => 'Athlete' }}
      onReady={() => {
        letLinkThrough();
        onReady();
      }}
    >
      <RootStack />
      <Prompts />
    </NavigationContainer>
  );
}

function Prompts(): ReactElement {
  const intent = useGateStore((gate) => gate.prompted);
  const target = useReportStore((report) => report.target);
  return (
    <>
      {intent && <SignUpPrompt intent={intent} readPlace={() => navigator.getRootState()} />}
      {target && <ReportSheet target={target} />}
    </>
  );
}
