import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Notice } from '@/components/ui/Notice';
import { location } from '@/device/location';
import type { LocationAccess } from '@/device/locationShape';
import { showFailure } from '@/stores/toast';

const { widenAccess } = location;

const WORDS: Record<Exclude<LocationAccess, 'full'>, { title: string; message: string }> = {
  denied: {
    title: 'Location access is denied',
    message: `Your location measures the distance, pace and route of a run, and only you see it. Allow it in ${
      widenAccess ? 'Settings' : 'this site’s settings, beside the address bar'
    }.`,
  },
  plainHttp: {
    title: 'No GPS at this address',
    message:
      'A browser gives its location only to sites on HTTPS. The phone app can record with this server.',
  },
  off: {
    title: 'Location is switched off',
    message: 'No app on this phone can use GPS. Switch on Location Services in Settings.',
  },
  approximate: {
    title: 'Your location is only approximate',
    message: 'It can be a kilometre out, which cannot measure a run. Switch on Precise Location in Settings.',
  },
  foregroundOnly: {
    title: 'Recording stops while the screen is off',
    message: widenAccess
      ? 'Allow location all the time to run with the phone locked.'
      : 'A browser gets no GPS in the background. Keep this page in front.',
  },
};

interface AccessProps {
  access: keyof typeof WORDS;
  recheck: () => void;
}

const widen = ({ access, recheck }: AccessProps): void =>
  void widenAccess?.(access).then(access === 'foregroundOnly' ? recheck : undefined, showFailure);

/** Limited access, as a warning beside a run. */
export function AccessNotice(props: AccessProps): ReactElement {
  const action = {
    label: props.access === 'foregroundOnly' ? 'Allow' : 'Settings',
    onPress: () => widen(props),
  };
  return <Notice tone="warning" {...WORDS[props.access]} action={widenAccess && action} />;
}

/** Access with which no run can start, and the ways out. */
export function AccessBlocked(props: AccessProps): ReactElement {
  return (
    <EmptyNotice icon="location-outline" tone="warning" {...WORDS[props.access]}>
      {widenAccess && <Button label="Open settings" icon="settings-outline" onPress={() => widen(props)} />}
      {props.access !== 'plainHttp' && (
        <Button label="Check again" icon="refresh" look="tinted" onPress={props.recheck} />
      )}
    </EmptyNotice>
  );
}
