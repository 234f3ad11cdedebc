import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/clock';
import { liveRun, SILENCE_MS, useLiveRunStore } from '@/stores/liveRun/store';

export function WriteWarning(): ReactElement | null {
  if (!useLiveRunStore((state) => state.writeFailed)) return null;
  return (
    <Notice
      banner
      tone="danger"
      title="This run is not being backed up"
      message="The phone could not write to its storage. Free some space, and keep the app open until the run is saved."
    />
  );
}

/** Says when a run is gaining time but no distance. */
export function SignalWarning(): ReactElement | null {
  const { run, reading, trackingFailed } = useLiveRunStore();
  const now = useNow();
  const restart = { label: 'Restart GPS', onPress: () => void liveRun.restartTracking() };

  if (trackingFailed) {
    const message = 'Check that location is on and allowed.';
    return <Notice banner tone="danger" title="GPS did not start" message={message} action={restart} />;
  }
  if (run?.clock.state === 'paused' || now - reading.usableMs <= SILENCE_MS) return null;
  if (now - reading.heardMs > SILENCE_MS) {
    const message = 'The gap is bridged when it comes back.';
    return <Notice banner tone="warning" title="No GPS signal" message={message} action={restart} />;
  }
  const message = 'No distance is being measured. Find open sky, or type the distance when you finish.';
  return <Notice banner tone="warning" title="GPS is too weak" message={message} />;
}
