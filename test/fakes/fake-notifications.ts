import type { Clock, NotificationService, ScheduledAlert } from '@/platform/platform-services';

import { EventSource } from './event-source';

export class FakeNotifications extends EventSource<string> implements NotificationService {
  permission = { isGranted: false, canAskAgain: true };
  /** The user's answer to the system prompt. */
  isPromptAccepted = true;
  channelName: string | null = null;
  pendingAlerts: ScheduledAlert[] = [];
  private launchFestivalId: string | null = null;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  setChannelName = async (name: string) => void (this.channelName = name);
  getPermission = async () => this.permission;
  cancelAll = async () => void (this.pendingAlerts = []);

  requestPermission = async () => {
    // Android shows no prompt before a channel exists.
    if (this.channelName !== null && this.permission.canAskAgain) {
      this.permission = { isGranted: this.isPromptAccepted, canAskAgain: this.isPromptAccepted };
    }
    return this.permission;
  };

  schedule = async (alert: ScheduledAlert) => {
    if (alert.triggerMs <= this.clock.getNowMs()) {
      throw new Error(`triggerMs ${alert.triggerMs} is in the past`);
    }
    this.pendingAlerts.push(alert);
  };

  subscribeToTaps = (listener: (festivalId: string) => void) => {
    if (this.launchFestivalId) listener(this.launchFestivalId);
    this.launchFestivalId = null;
    return this.subscribe(listener);
  };

  /** While the app is not running, the tap is delivered at its next launch. */
  tapAlert({ festivalId }: ScheduledAlert) {
    if (this.hasListeners()) this.emitEvent(festivalId);
    else this.launchFestivalId = festivalId;
  }
}
