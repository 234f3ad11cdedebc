// Daniels and Gilbert's equations, with speed in metres a minute and time in minutes.

const oxygenCost = (speed: number): number => -4.6 + 0.182258 * speed + 0.000104 * speed ** 2;

const sustainableShare = (minutes: number): number =>
  0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes);

/** The share of VDOT at which each kind of running is done. */
const SHARES = { easy: 0.68, briskEasy: 0.74, threshold: 0.87, interval: 0.97 } as const;
type Intensity = keyof typeof SHARES;

export function vdotOf(distanceM: number, seconds: number): number {
  const minutes = seconds / 60;
  return oxygenCost(distanceM / minutes) / sustainableShare(minutes);
}

/** The VDOT of someone for whom this pace is at the quick end of easy. */
export function vdotOfEasyPace(secPerKm: number): number {
  return oxygenCost(60_000 / secPerKm) / SHARES.briskEasy;
}

/** Seconds a kilometre. */
export function trainingPace(vdot: number, intensity: Intensity): number {
  const cost = vdot * SHARES[intensity] + 4.6;
  const speed = (Math.sqrt(0.182258 ** 2 + 4 * 0.000104 * cost) - 0.182258) / (2 * 0.000104);
  return 60_000 / speed;
}

/** The equation has no inverse, but VDOT falls steadily with time, so halving finds it. */
export function raceSeconds(vdot: number, distanceM: number): number {
  let [fast, slow] = [distanceM * 0.1, distanceM * 2];
  while (slow - fast > 0.1) {
    const middle = (fast + slow) / 2;
    if (vdotOf(distanceM, middle) > vdot) fast = middle;
    else slow = middle;
  }
  return Math.round(slow);
}
