import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { openSignIn, promptSignUp, type Intent } from '@/stores/gate';
import type { Tone } from '@/theme';

interface TabPreview {
  aim: string;
  points: [IconName, Tone, string][];
}

const TAB_PREVIEWS: Record<Extract<Intent, { action: 'open' }>['tab'], TabPreview> = {
  Train: {
    aim: 'log your training',
    points: [
      ['barbell', 'workout', 'Log a set with one tap, with last time’s numbers filled in.'],
      ['navigate', 'run', 'Record runs by GPS, and race your own best.'],
      ['trending-up', 'accent', 'See records, streaks and weekly charts. Only you can.'],
    ],
  },
  Coach: {
    aim: 'ask the coach',
    points: [
      ['calendar', 'plan', 'Get a week of running, lifting or both, built from your own logs.'],
      ['options', 'plan', 'Adjust it in plain words: “no Fridays”, “my legs are sore”.'],
      ['play', 'plan', 'Start today’s session with one tap.'],
    ],
  },
  Messages: {
    aim: 'message athletes',
    points: [
      ['chatbubbles', 'accent', 'Chat one to one, and keep each other on track.'],
      ['shield-checkmark', 'accent', 'Block or report anyone, at any time.'],
    ],
  },
};

function describeAim(intent: Intent): string {
  switch (intent.action) {
    case 'like':
      return 'like this post';
    case 'comment':
      return 'comment';
    case 'follow':
    case 'message':
    case 'block':
      return `${intent.action} @${intent.person.handle}`;
    case 'report':
      return `report this ${intent.target.targetType === 'user' ? 'athlete' : intent.target.targetType}`;
    case 'post':
      return 'post a photo or video';
    case 'open':
      return TAB_PREVIEWS[intent.tab].aim;
  }
}

interface SignUpPromptProps {
  intent: Intent;
  /** The screens that are open now, to come back to. */
  readPlace: () => InitialState | undefined;
}

export function SignUpPrompt({ intent, readPlace }: SignUpPromptProps): ReactElement {
  const dismiss = (): void => promptSignUp(null);
  return (
    <Sheet title={`Sign up to ${describeAim(intent)}`} onClose={dismiss}>
      {intent.action === 'open' ? (
        TAB_PREVIEWS[intent.tab].points.map(([icon, tone, point]) => (
          <Row key={icon} gap="md">
            <Icon name={icon} ink={tone} />
            <Fill>
              <Text ink="secondary">{point}</Text>
            </Fill>
          </Row>
        ))
      ) : (
        <Text ink="secondary">
          It takes an e-mail address and no password, and you come straight back here.
        </Text>
      )}
      <Button label="Sign up or sign in" onPress={() => openSignIn({ intent, place: readPlace() })} />
      <Button label="Not now" tone="neutral" look="plain" onPress={dismiss} />
    </Sheet>
  );
}
