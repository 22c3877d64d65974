import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { ClockTime } from '@/time/zoned-time';

/**
 * Everything that the app needs from the device. The phone entry point supplies the Expo adapters;
 * tests and the browser preview supply stand-ins. Implementations hold no product rules.
 */
export interface PlatformServices {
  /** Origin of the catalog host, without a trailing slash. */
  catalogUrl: string;
  appVersion: string;
  createUuid(): string;
  /** Resolves to a base64 PNG of `view`, which must have `collapsable={false}`. */
  captureView(view: View): Promise<string>;
  audio: AudioService;
  clock: Clock;
  database: DatabaseService;
  fetch: FetchFunction;
  files: FileService;
  fontScale: FontScaleService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  settingsStorage: KeyValueStorage;
  sharing: SharingService;
  speech: SpeechService;
  timePicker: TimePickerService;
}

export type Unsubscribe = () => void;

export type FetchFunction = (
  url: string,
  options: { signal: AbortSignal; credentials: 'omit' },
) => Promise<Pick<Response, 'status' | 'body'>>;

export interface Clock {
  getNowMs(): number;
  /** IANA name of the device's time zone. */
  getTimeZone(): string;
  /** Returns a function that cancels the timer. Timers do not fire under a locked screen. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  open(): Promise<SqlConnection>;
  /** Deletes the closed database with its write-ahead log. */
  delete(): Promise<void>;
}

/**
 * A path under one of two roots. The system may purge `cache`, never `documents`. Only such relative
 * paths may be stored, since the absolute location changes when iOS updates the app.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** A JSON file that ships in the app, beside its code. */
export type DataAssetName = 'catalog' | 'cities';

export interface PickedFile {
  bytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Present where the picker has copied the file into the app's storage. */
  deleteCopy?(): void;
}

/** Operations that create a file also create its directory and replace an existing file. */
export interface FileService {
  getUri(path: FilePath): string;
  hasFile(path: FilePath): boolean;
  readDataAsset(name: DataAssetName): Promise<string>;
  getMd5(path: FilePath): Promise<string | null>;
  /** Returns an empty list when the directory does not exist. */
  listFiles(directory: FilePath): Promise<{ name: string; bytes: number }[]>;
  /** Makes one blocking native call, whereas `listFiles` makes several for each file. */
  summarizeDirectory(directory: FilePath): Promise<{ fileNames: string[]; totalBytes: number }>;
  /** Returns null when the system does not report free space. */
  getFreeBytes(): number | null;
  /** Has no timeout, and can leave a partial file at `path` when it rejects. */
  download(
    url: string,
    path: FilePath,
    options: { signal: AbortSignal; onProgress(receivedBytes: number): void },
  ): Promise<void>;
  move(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  writeText(path: FilePath, text: string): Promise<void>;
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directory: FilePath): Promise<void>;
  /** Opens the system file picker. Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** A URI, or the asset id of a bundled sound. */
export type AudioInput = string | number;

export type AudioEvent =
  /** Repeats ten times a second while a clip plays, also when the system has resumed it. */
  | { type: 'playing'; positionMs: number; durationMs: number }
  /** A playing clip ran out of data. */
  | { type: 'buffering' }
  /** The system paused a playing clip: a call, unplugged headphones or the lock screen. */
  | { type: 'interrupted' }
  | { type: 'ended' }
  | { type: 'failed' };

export interface LockScreenMetadata {
  title: string;
  subtitle: string;
}

export interface AudioService {
  /** Replaces the current clip and starts playing. */
  play(input: AudioInput, options: { rate: number; startMs: number }): void;
  /** Replaces the current clip and leaves it paused, for the lock screen's Play to start. */
  load(input: AudioInput): void;
  pause(): void;
  /** Also restores the rate (iOS) and the audio focus (Android) after the system has resumed. */
  resume(): void;
  /** Closes the audio session, so that another app's audio can continue. */
  releaseSession(): void;
  /** Shows lock-screen controls, which Android needs for background playback. Null removes them. */
  setLockScreen(metadata: LockScreenMetadata | null): void;
  /** Plays a short bundled sound without disturbing the current clip. Emits no events. */
  playEffect(input: AudioInput): void;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}

export interface SpeechVoice {
  id: string;
  /** BCP 47 tag, such as `en-IN`. */
  languageTag: string;
  isEnhanced: boolean;
}

export interface SpeechOptions {
  voice: SpeechVoice;
  rate: number;
  onStart(): void;
  onDone(): void;
  /** Also called when the utterance is stopped before its end. */
  onError(): void;
}

export interface SpeechService {
  /** Omits the voices that need a network connection, and novelty voices. */
  listVoices(): Promise<SpeechVoice[]>;
  speak(text: string, options: SpeechOptions): void;
  stop(): void;
}

/** The system's text size setting, where 1 is the default size. */
export interface FontScaleService {
  getScale(): number;
  subscribe(listener: () => void): Unsubscribe;
}

export type HapticPulse = 'selection' | 'light' | 'medium' | 'heavy' | 'success';

export interface HapticsService {
  /** Returns at once and never throws. */
  playPulse(pulse: HapticPulse): void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface LifecycleService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationService {
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  isEnabled(): Promise<boolean>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Has no timeout, and rejects when there is no fix. */
  getCurrentPosition(): Promise<Coordinates>;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

export interface ScheduledAlert {
  id: string;
  title: string;
  body: string;
  triggerMs: number;
  festivalId: string;
}

export interface NotificationService {
  /** Creates or renames the Android channel. Android shows no permission prompt without one. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects on iOS when `triggerMs` has passed. */
  schedule(alert: ScheduledAlert): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (festivalId: string) => void): Unsubscribe;
}

/** Both operations also resolve when the user cancels. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface TimePickerProps {
  value: ClockTime;
  onConfirm(time: ClockTime): void;
  onCancel(): void;
}

export interface TimePickerService {
  /** A modal picker that is open while it is mounted. */
  Picker: ComponentType<TimePickerProps>;
}
