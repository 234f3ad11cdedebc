import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { engines, say, until, withServers, type Drill } from './support';
import { WriteLoad } from './writeLoad';

const KILLS = 50;

export const kills: Drill = async (postgres) => {
  for (const [engine, url] of engines(postgres)) {
    await withServers(url, async (start) => {
      let server = await start();
      const load = await WriteLoad.prepare(server);
      for (let count = 0; count < KILLS; count++) {
        const before = load.count;
        const writing = load.run(server.url);
        await until('the load to begin', () => load.count > before + 30);
        await setTimeout(randomInt(150));
        await server.stop('SIGKILL');
        await writing;
        server = await start();
      }
      say(`${engine}, ${KILLS} kills: ${await load.verify(server.url)}`);
    });
  }
};
