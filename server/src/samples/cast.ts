import type { Scene } from './drawing';
import { climber, cyclist, lifter, rower, runner, swimmer, yogi } from './figures';
import { cityRun, forestRun, hillRide, lakeRow, ridgeRun, shoreStretch } from './scenes/outdoors';
import { barbell, boulderWall, kettlebells, overheadLift, pool, routeMap, track } from './scenes/venues';

export interface SampleAthlete {
  handle: string;
  displayName: string;
  sport: string;
  figure: (body: string, shirt: string) => string;
  /** Newest first. */
  posts: [scene: Scene, caption: string][];
}

/** Samples are named for their sport, so that none can be taken for a person. */
export const SAMPLE_ATHLETES: SampleAthlete[] = [
  {
    handle: 'sample_trail',
    displayName: 'Sample Trail Runner',
    sport: 'Trail running',
    figure: runner,
    posts: [
      [
        ridgeRun,
        'Up the ridge before sunrise. 14.2 km, 780 m of climb, and four minutes quicker than my last go.',
      ],
      [forestRun, 'Easy hour in the pines. No watch-checking, just soft ground.'],
      [routeMap, 'Town loop while the trails dry out. 11 km at 5:32 /km.'],
      [ridgeRun, 'Hill repeats, 6 × 3 minutes. The last one was the fastest, which never happens.'],
      [forestRun, 'Longest run yet: 28 km. Ate every 40 minutes and finished smiling.'],
      [ridgeRun, 'Walked the steep bits, ran the rest. Twelve weeks in a row now.'],
      [forestRun, 'First run in new shoes. They are no longer white.'],
    ],
  },
  {
    handle: 'sample_lifter',
    displayName: 'Sample Lifter',
    sport: 'Weightlifting',
    figure: lifter,
    posts: [
      [overheadLift, 'Clean and jerk, 92.5 kg. That bar has been staring at me for five months.'],
      [barbell, 'Deadlift 5 × 3 at 150 kg. Every rep looked the same, which was the point.'],
      [kettlebells, 'Deload week: swings, carries and home early.'],
      [barbell, 'Squat 3 × 5 at 110 kg. Up 2.5 kg on last week.'],
      [overheadLift, 'Snatch technique at 70%. Slow off the floor, fast at the hips.'],
      [barbell, 'Missed the last bench rep. Same weight again next time.'],
      [overheadLift, 'Strict press, 55 kg for a double. Small plates add up.'],
    ],
  },
  {
    handle: 'sample_swimmer',
    displayName: 'Sample Swimmer',
    sport: 'Swimming',
    figure: swimmer,
    posts: [
      [pool, '10 × 100 m on 1:50, all under 1:35. A lane to myself, too.'],
      [shoreStretch, 'Shoulders and hips on the jetty before the lake swim.'],
      [pool, 'Drill day. Down to 17 strokes a length from 20.'],
      [kettlebells, 'Dry land: Turkish get-ups, 5 a side.'],
      [pool, 'First 2 km without a stop. 39:12.'],
      [pool, 'Tumble turns finally feel quicker than touching the wall.'],
    ],
  },
  {
    handle: 'sample_road',
    displayName: 'Sample Road Runner',
    sport: 'Running',
    figure: runner,
    posts: [
      [routeMap, '10 km in 47:58. Under 48 at last, and the second half was the faster one.'],
      [cityRun, 'Chatty 8 km over the bridges with the club.'],
      [routeMap, 'Long run done: 18 km at 5:45 /km. Six weeks to the half.'],
      [cityRun, 'Did not want to go. Went. 5 km.'],
      [track, 'Borrowed the track for 5 × 1 km at 4:35.'],
      [routeMap, 'Same loop as a year ago, same effort, 31 seconds a kilometre quicker.'],
      [cityRun, 'Ran home from work and beat the bus.'],
    ],
  },
  {
    handle: 'sample_cyclist',
    displayName: 'Sample Cyclist',
    sport: 'Cycling',
    figure: cyclist,
    posts: [
      [hillRide, 'The long climb in 24:10, a minute off my best. Tailwind? Not admitting anything.'],
      [routeMap, 'Recovery spin round town, with a coffee stop.'],
      [hillRide, 'First 100 km ride. The last ten were mostly stubbornness.'],
      [barbell, 'Off the bike: Romanian deadlifts and split squats.'],
      [hillRide, '3 × 12 minutes at tempo on empty roads.'],
      [hillRide, 'Out early enough to have the valley to myself.'],
    ],
  },
  {
    handle: 'sample_climber',
    displayName: 'Sample Climber',
    sport: 'Bouldering',
    figure: climber,
    posts: [
      [boulderWall, 'Topped the project on session nine. It was the left foot all along.'],
      [ridgeRun, 'Rest day for the fingers, so the legs got the hill.'],
      [boulderWall, 'Volume night: 20 easy problems with quiet feet.'],
      [kettlebells, 'Presses and rows to balance all that pulling.'],
      [boulderWall, 'Fell off the same move eleven times. Closer on the eleventh.'],
      [boulderWall, 'Slab day. Trust the shoes.'],
    ],
  },
  {
    handle: 'sample_track',
    displayName: 'Sample Track Runner',
    sport: 'Track',
    figure: runner,
    posts: [
      [track, '8 × 400 m in 78, with 90 seconds of rest. Even splits from first to last.'],
      [overheadLift, 'Push press and jumps. Light and quick.'],
      [track, 'Mile time trial: 5:24. Six seconds off my best.'],
      [forestRun, 'Slow on purpose. The easy days make the fast ones.'],
      [track, 'Strides, drills and a long cool-down.'],
      [cityRun, 'Shake-out before race day. Legs feel springy.'],
      [track, '300s in the rain. Character built.'],
    ],
  },
  {
    handle: 'sample_rower',
    displayName: 'Sample Rower',
    sport: 'Rowing',
    figure: rower,
    posts: [
      [lakeRow, 'Flat water and 12 km at rate 20. Mornings like this pay for the winter.'],
      [barbell, 'Bench pulls, 4 × 8 at 60 kg.'],
      [lakeRow, '4 × 1,000 m. Held 2:02 on all four.'],
      [pool, 'Too windy to launch, so 1,500 m in the pool.'],
      [lakeRow, '2 km test: 7:21. Three seconds better than in spring.'],
      [lakeRow, 'Blades off the water for a whole kilometre. Balance is coming.'],
      [routeMap, 'Jogged to the boathouse the long way.'],
    ],
  },
  {
    handle: 'sample_mobility',
    displayName: 'Sample Mobility Fan',
    sport: 'Mobility',
    figure: yogi,
    posts: [
      [shoreStretch, 'Twenty minutes by the water. Day 30 of showing up.'],
      [kettlebells, '100 swings, 10 get-ups, done in 25 minutes.'],
      [shoreStretch, 'Palms flat on the floor for the first time ever.'],
      [forestRun, 'Run a minute, walk a minute. 3 km, and I enjoyed it.'],
      [shoreStretch, 'Hips and ankles. My squat says thank you.'],
      [kettlebells, 'Moved up to the 20 kg bell for goblet squats.'],
      [shoreStretch, 'Short session, but the streak lives.'],
    ],
  },
];

export const SAMPLE_COMMENTS = [
  'Strong work!',
  'That consistency is paying off.',
  'Borrowing this session for next week.',
  'How did it feel the next day?',
  'This got me out of the door today.',
  'Love to see it 👏',
  'Week after week. That is how it is done.',
  'Count me in for the next one.',
  'Nice one. What is the next goal?',
  'One more in the bank 💪',
];
