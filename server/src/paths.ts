import path from 'node:path';

/** The same distance from `server/src` and from the bundle in `server/dist`. */
export const WEB_APP_DIR = path.resolve(import.meta.dirname, '../../mobile/dist');
