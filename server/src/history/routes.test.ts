import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import type { Json, TestAthlete } from '../../test/client';
import { gpxOf, HEVY_CSV, STRONG_CSV, tcxOf, uploadOf, zipOf } from '../../test/historyFiles';
import { importFile } from '../../test/importFile';
import { serverForTests } from '../../test/server';
import { aRun, aWorkout, START_MS, steadyRoute } from '../../test/training';
import * as revisions from '../training/revisions';
import { withZip } from './readers/zip';

const server = serverForTests();
const route = steadyRoute(600);
const archive = await zipOf({ 'strong.csv': STRONG_CSV, 'run.gpx': gpxOf([route]) });
const kg = { weightUnit: 'kg' };

async function logOf(athlete: TestAthlete) {
  const { items } = (await athlete.get('/training/changes')).body;
  return items.flatMap(({ record }: Json) => record ?? []);
}

describe('import', () => {
  test('a preview counts, asks for the unit and adds nothing', async () => {
    const athlete = await server.signIn();
    const { body } = await athlete.post('/imports', uploadOf(archive, { dryRun: 'true' }));
    expect(body).toMatchObject({
      workouts: 2,
      sets: 4,
      runs: 1,
      firstDate: '2026-03-02',
      lastDate: '2026-06-15',
      needsWeightUnit: true,
    });
    expect((await athlete.post('/imports', uploadOf(archive))).body.error.code).toBe('weight_unit_needed');
    expect(await logOf(athlete)).toEqual([]);
    expect((await athlete.get('/imports')).body.items).toEqual([]);
    expect(await readdir(server.services.scratchDir)).toEqual([]);
  });

  test('importing again adds nothing: at once, after an edit, in another zone or in another format', async () => {
    const athlete = await server.signIn();
    const replies = await Promise.all([1, 2].map(() => athlete.post('/imports', uploadOf(archive, kg))));
    expect(replies.map(({ body }) => body.duplicates).sort()).toEqual([0, 3]);

    const [workout] = (await athlete.get('/workouts')).body.items;
    await athlete.put(`/workouts/${workout.id}`, { ...aWorkout(), baseRev: workout.rev });
    const again = await athlete.post(
      '/imports',
      uploadOf(archive, { weightUnit: 'lb', timeZone: 'Pacific/Honolulu' }),
    );
    expect(again.body).toMatchObject({ workouts: 0, runs: 0, duplicates: 3 });
    const asTcx = await athlete.post(
      '/imports',
      uploadOf(tcxOf(route.slice(5), { distanceM: 1_990, timerSec: 595 })),
    );
    expect(asTcx.body).toMatchObject({ runs: 0, duplicates: 1 });
    const cooldown = await athlete.post('/imports', uploadOf(gpxOf([steadyRoute(600, START_MS + 610_000)])));
    expect(cooldown.body.runs).toBe(1);
  });

  test('an import is undone as a whole, by its owner alone, and can be done again', async () => {
    const [athlete, other] = [await server.signIn(), await server.signIn()];
    const own = (await athlete.put(`/workouts/${randomUUID()}`, aWorkout())).body;
    const { id } = (await athlete.post('/imports', uploadOf(archive, kg, 'mine%20%C3%BC 100%.zip'))).body;
    expect((await athlete.get('/imports')).body.items).toMatchObject([
      { id, fileName: 'mine ü 100%.zip', status: 'done', runs: 1 },
    ]);
    const { cursor } = (await athlete.get('/training/changes')).body;

    expect((await other.delete(`/imports/${id}`)).status).toBe(404);
    expect((await athlete.delete(`/imports/${id}`)).status).toBe(204);
    expect(await logOf(athlete)).toEqual([own]);
    expect(
      (await athlete.get(`/training/changes?cursor=${cursor}`)).body.items.map(({ record }: Json) => record),
    ).toEqual([null, null, null]);
    expect((await athlete.post('/imports', uploadOf(archive, kg))).body).toMatchObject({
      workouts: 2,
      runs: 1,
    });
  });

  test('a write that fails partway leaves nothing', async () => {
    const athlete = await server.signIn();
    const rows = Array.from(
      { length: 120 },
      (_, index) => `${2000 + (index % 20)}-01-${10 + Math.floor(index / 20)},Squat,100,5`,
    );
    const { takeRevisions } = revisions;
    const failing = vi.spyOn(revisions, 'takeRevisions').mockImplementationOnce(takeRevisions);
    failing.mockRejectedValueOnce(Object.assign(new Error('full'), { code: 'ENOSPC' }));
    const { status } = await athlete.post(
      '/imports',
      uploadOf(['Date,Exercise,Weight (kgs),Reps', ...rows].join('\n')),
    );
    failing.mockRestore();
    expect(status).toBe(503);
    expect((await athlete.get('/training/changes')).body.items).toHaveLength(50);
    expect(await logOf(athlete)).toEqual([]);
  });

  test('what a killed server left half done is taken back', async () => {
    const athlete = await server.signIn();
    const { id } = (await athlete.post('/imports', uploadOf(HEVY_CSV))).body;
    await server.db.updateTable('imports').set({ status: 'running' }).where('id', '=', id).execute();
    await server.runJobs();
    expect(await logOf(athlete)).toHaveLength(2);
    server.clock.advance(60_000);
    await server.runJobs();
    expect(await logOf(athlete)).toEqual([]);
  });

  test.each([
    [422, /Not a GPX/, uploadOf('hello')],
    [422, /zip is damaged/, uploadOf(archive.subarray(0, 200))],
    [400, /^timeZone/, uploadOf(HEVY_CSV, { timeZone: 'Mars' })],
    [400, /^file/, new FormData()],
    [400, /^file/, {}],
  ])('bad input gets %i %s', async (status, message, body) => {
    const reply = await (await server.signIn()).post('/imports', body);
    expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(message)]);
  });
});

describe('export', () => {
  async function exportOf(athlete: TestAthlete) {
    const zip = (await athlete.get('/export')).body as Buffer;
    const file = path.join(server.env.DATA_DIR!, randomUUID());
    await writeFile(file, zip);
    const files = new Map<string, string>();
    await withZip(file, 100, async (entries) => {
      for (const entry of entries) files.set(entry.name, (await entry.read()).toString());
    });
    return { zip, files };
  }

  test('imported into an empty account, it gives the same log, routes and progress', async () => {
    const [athlete, fresh] = [await server.signIn(), await server.signIn()];
    const pauses = [{ from: START_MS + 100_000, to: START_MS + 160_000 }];
    await athlete.post('/imports', uploadOf(HEVY_CSV));
    await athlete.put(
      `/runs/${randomUUID()}`,
      aRun({ route: steadyRoute(1_500), pauses, title: 'A <b> & \u0007' }),
    );
    for (let twin = 0; twin < 2; twin++) {
      await athlete.put(`/workouts/${randomUUID()}`, aWorkout());
      await athlete.put(`/runs/${randomUUID()}`, aRun({ source: 'manual', distanceM: 5_000 }));
    }
    const { zip, files } = await exportOf(athlete);
    expect((await fresh.post('/imports', uploadOf(zip))).body).toMatchObject({
      workouts: 4,
      runs: 3,
      duplicates: 0,
      skipped: [],
    });
    expect((await athlete.post('/imports', uploadOf(zip))).body).toMatchObject({
      workouts: 0,
      runs: 0,
      duplicates: 7,
    });

    async function contentOf(owner: TestAthlete) {
      const records = (await logOf(owner)).map(async (record: Json) => {
        const { id, rev, ...content } = record.status ? (await owner.get(`/runs/${record.id}`)).body : record;
        return JSON.stringify(content);
      });
      const { weeks, streakWeeks } = (await owner.get('/progress?weeks=all&today=2026-06-17')).body;
      return { records: (await Promise.all(records)).sort(), weeks, streakWeeks };
    }
    expect(await contentOf(fresh)).toEqual(await contentOf(athlete));

    expect(JSON.parse(files.get('athlete.json')!).account.email).toBe(athlete.email);
    const tracks = [...files].filter(([name]) => name.endsWith('.gpx')).map(([, text]) => text);
    expect(tracks).toHaveLength(3);
    const { runs } = await importFile(tracks.find((text) => text.includes('trkpt'))!);
    expect(runs).toMatchObject([{ title: 'A <b> &', pauses, movingSec: 1_440 }]);
  });

  // The file stands for exports that athletes keep. Never make it anew: add one for each later version.
  test('an export of version 1 still imports', async () => {
    const athlete = await server.signIn();
    const zip = await readFile(path.join(import.meta.dirname, '../../test/stored/export-v1.zip'));
    expect((await athlete.post('/imports', uploadOf(zip))).body).toMatchObject({
      workouts: 2,
      sets: 2,
      runs: 1,
      skipped: [],
    });
    const [run] = (await athlete.get('/runs')).body.items;
    expect((await athlete.get(`/runs/${run.id}`)).body).toMatchObject({
      title: 'Strides',
      route: steadyRoute(5),
    });
  });

  test('no cell of the CSV is a formula', async () => {
    const athlete = await server.signIn();
    const exercises = [{ name: '@SUM(A1)', sets: [{ reps: 5, weightKg: 62.5, warmup: true }] }];
    await athlete.put(`/workouts/${randomUUID()}`, aWorkout({ title: '=1+1\n"x"', exercises }));
    const csv = (await exportOf(athlete)).files.get('sets.csv')!;
    expect(csv.split('\r\n')[1]).toBe(`"2026-06-15",,"'=1+1\n""x""",2700,"'@SUM(A1)","W",62.5,5,,`);
  });
});
