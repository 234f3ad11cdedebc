import type { Area } from '../area';

export const samplesArea: Area = {};
