import { MAX_VIDEO_SEC } from '@athlete/core/api/limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

/** A camera stopped at 60 s writes a few frames more. */
const GRACE_SEC = 0.5;

export interface VideoJob {
  source: string;
  target: string;
  container: 'mp4' | 'webm';
}

export type VideoOutcome =
  | { kind: 'copied'; durationSec: number; width: number; height: number }
  | { kind: 'too-long' | 'unreadable' };

/**
 * Copies the picture and sound into a new file, without re-encoding. Tags, and the timed-metadata
 * tracks in which cameras log their position, stay behind.
 */
export async function copyVideo({ source, target, container }: VideoJob): Promise<VideoOutcome> {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF, WEBM] });
  let output: Output | undefined;
  try {
    const picture = await input.getPrimaryVideoTrack();
    if (!picture) return { kind: 'unreadable' };
    const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
    if (seconds >= MAX_VIDEO_SEC + GRACE_SEC) return { kind: 'too-long' };

    output = new Output({
      target: new FilePathTarget(target),
      format: container === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' }),
    });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    const sound = await input.getPrimaryAudioTrack();
    const kept = conversion.utilizedTracks;
    if (!kept.includes(picture) || (sound && !kept.includes(sound))) return { kind: 'unreadable' };
    await conversion.execute();
    return {
      kind: 'copied',
      durationSec: Math.max(1, Math.round(seconds)),
      width: await picture.getDisplayWidth(),
      height: await picture.getDisplayHeight(),
    };
  } catch (error) {
    // A failed system call, such as a write to a full disk, is our fault and not the file's.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { kind: 'unreadable' };
  } finally {
    input.dispose();
    if (output && output.state !== 'finalized') await output.cancel();
  }
}
