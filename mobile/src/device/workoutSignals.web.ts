function vibrate(ms: number): void {
  if ('vibrate' in navigator) navigator.vibrate(ms);
}

export function signalSetDone(): void {
  vibrate(15);
}

export function signalRestOver(): void {
  vibrate(400);
}

/** A page cannot schedule a notification for when it is asleep. */
export function setRestAlarm(_at: number | undefined): void {}
