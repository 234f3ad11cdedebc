import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as edits from '../../../mobile/src/stores/training/edits';
import type { Json } from '../../test/client';
import { FAULTS, Phone } from '../../test/phone';
import { serverForTests } from '../../test/server';
import { aRun, aWorkout, steadyRoute } from '../../test/training';

const server = serverForTests();

const phoneIndex = fc.constantFrom(0, 1);
const step = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('addWorkout', 'addRun'), phone: phoneIndex }) },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'undo'),
      phone: phoneIndex,
      pick: fc.nat(2),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('sync', 'sync', 'syncInBackground'),
      phone: phoneIndex,
      faults: fc.array(fc.constantFrom(...FAULTS, undefined), { maxLength: 3 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('restart'), phone: phoneIndex }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Every save carries a title of its own. A title may vanish only because a phone that showed it edited or deleted
 * that entry, so the titles that nobody replaced must all be left at the end.
 */
async function play(steps: Step[]) {
  const athlete = await server.signIn();
  const phones = [await Phone.start(athlete), await Phone.start(athlete)];
  const wanted = new Set<string>();
  const undos = new Map<Phone, edits.Undo>();
  let saves = 0;
  const newTitle = () => (wanted.add(`Save ${++saves}`), `Save ${saves}`);

  for (const step of steps) {
    const phone = phones[step.phone]!;
    const { ledger } = phone;
    if (step.type === 'addWorkout')
      await edits.saveWorkouts(ledger, [{ id: randomUUID(), ...aWorkout({ title: newTitle() }) }]);
    else if (step.type === 'addRun')
      await edits.saveRun(ledger, randomUUID(), aRun({ title: newTitle(), route: steadyRoute(20) }));
    else if (step.type === 'restart') {
      undos.delete(phone);
      await phone.restart();
    } else if ('faults' in step) {
      const round = phone.sync(step.faults);
      if (step.type === 'sync') await round;
    } else if (step.type === 'undo') {
      await undos.get(phone)?.();
      undos.delete(phone);
    } else if ('pick' in step) {
      const entries = await ledger.inTurn(() => [...ledger.view.workouts, ...ledger.view.runs]);
      const entry = entries.sort((a, b) => a.title!.localeCompare(b.title!))[step.pick % entries.length];
      if (!entry) continue;
      wanted.delete(entry.title!);
      if (step.type === 'delete') undos.set(phone, await edits.deleteEntry(ledger, entry.id));
      else if ('exercises' in entry) await edits.saveWorkouts(ledger, [{ ...entry, title: newTitle() }]);
      else await edits.saveRun(ledger, entry.id, { ...entry, title: newTitle() });
    }
  }

  // The athlete answers every question so as to lose nothing.
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
    for (const { id, mine, theirs } of phone.ledger.view.problems) {
      if (mine.record && theirs?.record) await edits.keepBoth(phone.ledger, phone.server, id, randomUUID());
      else await (mine.record ? edits.keepMine : edits.discardMine)(phone.ledger, id);
    }
    await phone.sync();
  }

  const onServer = (await athlete.get('/training/changes')).body.items.flatMap(
    ({ record }: Json) => record ?? [],
  );
  for (const phone of phones) {
    await phone.restart();
    const { workouts, runs, unsynced } = phone.ledger.view;
    expect(unsynced.size).toBe(0);
    expect(new Set([...workouts, ...runs])).toEqual(new Set(onServer));
    for (const { id } of runs)
      expect(await edits.loadRoute(phone.ledger, phone.server, id)).toEqual(steadyRoute(20));
  }
  const titles: string[] = onServer.map(({ title }: Json) => title);
  expect(titles).toEqual(expect.arrayContaining([...wanted]));
  expect(new Set(titles).size).toBe(titles.length);
}

test('two phones end equal to the server, with nothing lost or doubled', async () => {
  const settings = { seed: Number(process.env.FUZZ_SEED ?? 6), numRuns: Number(process.env.FUZZ_RUNS ?? 60) };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), play), settings);
}, 600_000);

async function oneWorkoutOnTwoPhones() {
  const athlete = await server.signIn();
  const [first, second] = [await Phone.start(athlete), await Phone.start(athlete)];
  const id = randomUUID();
  const save = (phone: Phone, title: string) =>
    edits.saveWorkouts(phone.ledger, [{ id, ...aWorkout({ title }) }]);
  await save(first, 'Original');
  await first.sync();
  await second.sync();
  return { first, second, id, save, stored: async () => (await athlete.get(`/workouts/${id}`)).body };
}

test('an edit after a lost reply is no conflict', async () => {
  const { first, save, stored } = await oneWorkoutOnTwoPhones();
  await save(first, 'Second');
  await first.sync(['lostReply']);
  await save(first, 'Third');
  await first.restart();
  await first.sync();
  expect(first.ledger.view.unsynced.size).toBe(0);
  expect((await stored()).title).toBe('Third');
});

test.each([
  ['keepMine', 'Second phone'],
  ['discardMine', 'First phone'],
] as const)('a conflict keeps both versions over a restart, until %s', async (choice, title) => {
  const { first, second, id, save, stored } = await oneWorkoutOnTwoPhones();
  await save(first, 'First phone');
  await save(second, 'Second phone');
  await first.sync();
  await second.sync();
  await second.restart();
  expect(second.ledger.view.problems).toMatchObject([
    { mine: { record: { title: 'Second phone' } }, theirs: { record: { title: 'First phone' } } },
  ]);
  await edits[choice](second.ledger, id);
  await second.sync();
  expect([(await stored()).title, second.ledger.view.workouts[0]?.title]).toEqual([title, title]);
});

test('a stale phone does not bring a deleted entry back, and Undo does', async () => {
  const { first, second, id, save, stored } = await oneWorkoutOnTwoPhones();
  const undo = await edits.deleteEntry(first.ledger, id);
  await first.sync();
  await save(second, 'Stale');
  await second.sync();
  expect((await stored()).error.code).toBe('not_found');
  await undo();
  await first.sync();
  expect((await stored()).title).toBe('Original');
});

test('a rejected entry is set aside with the reason, blocks nothing, and syncs once corrected', async () => {
  const { first, id, save, stored } = await oneWorkoutOnTwoPhones();
  await save(first, '');
  await edits.saveWorkouts(first.ledger, [{ id: randomUUID(), ...aWorkout() }]);
  await first.sync();
  expect([...first.ledger.view.unsynced]).toEqual([[id, 'rejected']]);
  expect(first.ledger.view.problems[0]?.obstacle).toMatchObject({
    reason: expect.stringContaining('Give the workout a title.'),
  });
  await save(first, 'Named');
  await first.sync();
  expect((await stored()).title).toBe('Named');
});

test('a save that the disk refuses rejects and changes nothing', async () => {
  const { first, save } = await oneWorkoutOnTwoPhones();
  const before = first.ledger.view;
  first.isDiskFull = true;
  await expect(save(first, 'Lost')).rejects.toThrow('The disk is full.');
  expect(first.ledger.view).toBe(before);
});

test('a long route is stored in chunks and survives a restart before it syncs', async () => {
  const phone = await Phone.start(await server.signIn());
  const [id, route] = [randomUUID(), steadyRoute(12_000)];
  await edits.saveRun(phone.ledger, id, aRun({ route, endedAt: new Date(route.at(-1)!.t).toISOString() }));
  await phone.restart();
  expect(Math.max(...[...phone.values.values()].map((json) => json.length))).toBeLessThan(500_000);
  await phone.sync();
  expect((await phone.server.fetchRun(id)).route).toEqual(route);
});

test.each([0, 3])(
  'a phone gives a restored server what it lost, with %i saves made since',
  async (savesSince) => {
    const athlete = await server.signIn();
    const phone = await Phone.start(athlete);
    const [kept, lost] = [randomUUID(), randomUUID()];
    await edits.saveWorkouts(phone.ledger, [{ id: kept, ...aWorkout() }]);
    await edits.saveRun(phone.ledger, lost, aRun({ route: steadyRoute(20) }));
    await phone.sync();

    await server.db.deleteFrom('trainingEntries').where('id', '=', lost).execute();
    await server.db.deleteFrom('runRoutes').where('runId', '=', lost).execute();
    await server.db
      .updateTable('trainingRevisions')
      .set({ rev: 1 })
      .where('userId', '=', athlete.id)
      .execute();
    server.clock.advance(3_600_000);
    for (let save = 0; save < savesSince; save++) await athlete.put(`/workouts/${randomUUID()}`, aWorkout());

    await phone.sync();
    expect(phone.ledger.view.unsynced.size).toBe(0);
    expect(phone.ledger.view.workouts).toHaveLength(1 + savesSince);
    expect((await athlete.get(`/runs/${lost}`)).body.route).toEqual(steadyRoute(20));
  },
);

test('a conflict goes away when the other phone comes to the same version', async () => {
  const { first, second, save } = await oneWorkoutOnTwoPhones();
  await save(first, 'Legs');
  await save(second, 'Pull');
  await first.sync();
  await second.sync();
  await save(first, 'Pull');
  await first.sync();
  await second.sync();
  expect(second.ledger.view.unsynced.size).toBe(0);
});

test('Undo does not overwrite an entry that the other phone has brought back', async () => {
  const { first, second, id, save, stored } = await oneWorkoutOnTwoPhones();
  const undo = await edits.deleteEntry(first.ledger, id);
  await first.sync();
  await second.sync();
  await save(second, 'Back again');
  await second.sync();
  await first.sync();
  await undo();
  await first.sync();
  expect((await stored()).title).toBe('Back again');
});
