import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../platform-services';

let lockCount = 0;

export const keepAwake: KeepAwakeService = {
  acquire() {
    lockCount += 1;
    const tag = `vidhivat-${lockCount}`;
    // Android rejects both calls when it has no activity, and then there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
