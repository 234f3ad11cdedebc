import type { Fix } from '@athlete/core/api/runs';
import { isUsable } from '@athlete/core/track/fixGate';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useNow } from '@/hooks/clock';
import { SILENCE_MS } from '@/stores/liveRun/store';

const GOOD_ACCURACY_M = 12;

export function SignalChip({ fix }: { fix: Fix | undefined }): ReactElement {
  const now = useNow();
  if (!fix || now - fix.t > SILENCE_MS)
    return <Chip tone="neutral" icon="radio-outline" label="Finding GPS…" />;
  const within = fix.acc !== null && fix.acc >= 0 ? ` · ±${Math.round(fix.acc)} m` : '';
  if (!isUsable(fix)) return <Chip tone="danger" icon="radio" label={`GPS too weak${within}`} />;
  const isGood = fix.acc !== null && fix.acc <= GOOD_ACCURACY_M;
  return (
    <Chip
      tone={isGood ? 'success' : 'warning'}
      icon="radio"
      label={`GPS ${isGood ? 'good' : 'fair'}${within}`}
    />
  );
}
