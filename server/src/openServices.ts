import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createMailer } from './accounts/mailer';
import { areas } from './areas';
import { openNotifications } from './db/notifications';
import { openDatabase } from './db/open';
import { createLog } from './log';
import { mediaFolder, openDiskStore } from './media/diskStore';
import { openS3Store } from './media/s3Store';
import type { AccountExport, Services } from './services';
import type { Settings } from './settings';
import { createWorkers } from './workers/workers';

type ServiceOverrides = Partial<Pick<Services, 'now' | 'log'>>;

export async function openServices(settings: Settings, overrides: ServiceOverrides = {}): Promise<Services> {
  const scratchDir = path.join(settings.DATA_DIR, 'scratch');
  await mkdir(scratchDir, { recursive: true, mode: 0o700 });
  const log = overrides.log ?? createLog(settings);
  const media = settings.S3_ENDPOINT
    ? await openS3Store(settings, log)
    : await openDiskStore(mediaFolder(settings.DATA_DIR));
  const db = await openDatabase(settings, log);
  const services: Services = {
    settings,
    log,
    now: overrides.now ?? Date.now,
    db,
    notifications: await openNotifications(db, settings.DATABASE_URL, log),
    media,
    scratchDir,
    mailer: createMailer(settings),
    workers: createWorkers(),
    async purgeAccount(userId) {
      for (const area of areas.toReversed()) await area.purgeAccount?.(services, userId);
    },
    async exportAccount(userId) {
      const whole: Required<AccountExport> = { records: {}, mediaKeys: [] };
      for (const area of areas) {
        const part = await area.exportAccount?.(services, userId);
        Object.assign(whole.records, part?.records);
        whole.mediaKeys = whole.mediaKeys.concat(part?.mediaKeys ?? []);
      }
      return whole;
    },
  };
  return services;
}

export async function closeServices({ workers, notifications, db }: Services): Promise<void> {
  await workers.close();
  await notifications.close();
  await db.destroy();
}
