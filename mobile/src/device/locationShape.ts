import type { Fix } from '@athlete/core/api/runs';

export type LocationAccess = 'full' | 'foregroundOnly' | 'approximate' | 'off' | 'denied' | 'plainHttp';

export interface DeviceLocation {
  /** What the app may know of the device's position. With `ask`, the system's prompt shows if it still can. */
  readAccess(ask: boolean): Promise<LocationAccess>;
  /** Leads to where the athlete can widen `access`. Absent in a browser, which lets no page open its settings. */
  widenAccess?: (access: LocationAccess) => Promise<void>;
  /** Gives fixes while the app is in front, to judge the signal before a run. Returns a way to stop. */
  preview(onFix: (fix: Fix) => void, onRefused: () => void): () => void;
  /** Names who gets a run's fixes. Call it at module scope: the system may start the app only to deliver them. */
  deliverTo(receive: (fixes: Fix[]) => Promise<void>): void;
  /** Starts, or starts afresh. Android allows it only while the app is in front. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
}
