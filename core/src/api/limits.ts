/** Text limits, in code points. */
export const TEXT_LIMITS = {
  displayName: 50,
  sport: 40,
  caption: 2_200,
  comment: 500,
  reportDetails: 500,
  message: 2_000,
  title: 200,
  exerciseName: 200,
  notes: 10_000,
} as const;

export const PAGE_SIZE = 20;
export const MAX_VIDEO_SEC = 60;

/** The socket closes with this code when its token has ended. After any other, reconnect and catch up. */
export const SOCKET_SIGNED_OUT = 4401;
