import { location } from '@/device/location';
import { liveRun } from '@/stores/liveRun/store';

// At module scope, because the system may start the app with no screen, only to hand it fixes.
location.deliverTo((fixes) => liveRun.receive(fixes));
