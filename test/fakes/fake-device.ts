import { useEffect, useEffectEvent } from 'react';

import type {
  Coordinates,
  FontScaleService,
  HapticPulse,
  HapticsService,
  KeepAwakeService,
  KeyValueStorage,
  LifecycleService,
  LocationService,
  NetworkService,
  SharingService,
  TimePickerProps,
} from '@/platform/platform-services';
import type { ClockTime } from '@/time/zoned-time';

import { EventSource } from './event-source';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.values.set(key, value);
  clear = async () => this.values.clear();
}

export class FakeFontScale extends EventSource<void> implements FontScaleService {
  private scale = 1;
  getScale = () => this.scale;

  setScale(scale: number) {
    this.scale = scale;
    this.emitEvent();
  }
}

export class FakeHaptics implements HapticsService {
  pulses: HapticPulse[] = [];
  playPulse = (pulse: HapticPulse) => void this.pulses.push(pulse);
}

export class FakeKeepAwake implements KeepAwakeService {
  lockCount = 0;
  acquire = () => {
    this.lockCount += 1;
    return () => void (this.lockCount -= 1);
  };
}

export class FakeLifecycle extends EventSource<boolean> implements LifecycleService {
  hasOpenedSystemSettings = false;
  private isInForeground = true;
  isForeground = () => this.isInForeground;
  openSystemSettings = async () => void (this.hasOpenedSystemSettings = true);

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    this.emitEvent(isForeground);
  }
}

export class FakeLocation implements LocationService {
  isPermissionGranted = false;
  isSwitchedOn = true;
  lastKnownPosition: Coordinates | null = null;
  /** While this is null, getCurrentPosition never settles. */
  currentPosition: Coordinates | null = null;
  requestPermission = async () => this.isPermissionGranted;
  isEnabled = async () => this.isSwitchedOn;
  getLastKnownPosition = async () => this.lastKnownPosition;
  getCurrentPosition = async () => this.currentPosition ?? new Promise<never>(() => undefined);
}

export class FakeNetwork extends EventSource<boolean> implements NetworkService {
  isConnected = true;
  isOnline = async () => this.isConnected;

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.emitEvent(isOnline);
  }
}

export class FakeSharing implements SharingService {
  sharedTexts: string[] = [];
  sharedFiles: { uri: string; mimeType: string }[] = [];
  shareText = async (text: string) => void this.sharedTexts.push(text);
  shareFile = async (uri: string, mimeType: string) =>
    void this.sharedFiles.push({ uri, mimeType });
}

/** The picker answers at once with `selectedTime`, or cancels when that is null. */
export function createFakeTimePicker() {
  function Picker({ onConfirm, onCancel }: TimePickerProps) {
    const submitAnswer = useEffectEvent(() =>
      timePicker.selectedTime ? onConfirm(timePicker.selectedTime) : onCancel(),
    );
    useEffect(() => void submitAnswer(), []);
    return null;
  }
  const timePicker = { Picker, selectedTime: null as ClockTime | null };
  return timePicker;
}
