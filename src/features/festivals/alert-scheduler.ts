import { createMutex } from '@/catalog/concurrency';
import type { PlatformServices } from '@/platform/platform-services';

import { planFestivalAlerts, type AlertPlanOptions } from './alert-plan';

type ScheduleRequest = AlertPlanOptions & { isEnabled: boolean };

function logFailure(error: unknown) {
  console.error('Scheduling festival alerts failed', error);
}

/**
 * Returns a function that replaces the pending alerts and never rejects. Replacements run one at a
 * time, and one that a later request has superseded is skipped.
 */
export function createAlertScheduler({
  clock,
  notifications,
}: Pick<PlatformServices, 'clock' | 'notifications'>) {
  const runExclusively = createMutex();
  let requestCount = 0;

  async function replaceAlerts({ isEnabled, ...options }: ScheduleRequest) {
    const isAllowed = isEnabled && (await notifications.getPermission()).isGranted;
    if (!isAllowed) return notifications.cancelAll();

    await notifications.setChannelName(
      options.i18n.t('alerts.channelName', { lng: options.language }),
    );
    const alerts = planFestivalAlerts(options, clock.getNowMs(), clock.getTimeZone());
    await notifications.cancelAll();
    await Promise.all(alerts.map((alert) => notifications.schedule(alert).catch(logFailure)));
  }

  return function rescheduleAlerts(request: ScheduleRequest): Promise<void> {
    const requestNumber = ++requestCount;
    return runExclusively(async () => {
      if (requestNumber === requestCount) await replaceAlerts(request).catch(logFailure);
    });
  };
}
