import type { ComponentType } from 'react';

import type { IsoDate, ThemeSetting } from '@/domain';

import type { NotificationScheduler } from './notificationScheduler';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Atomic for one key. No operation is atomic across keys. */
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  createId(): string;
}

export interface AppLifecycle {
  /** `isForeground` is false from the moment the app switcher can capture the screen. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** While subscribed, Android's back button calls the newest listener and does not navigate. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileSystem {
  /** Writes `content` to the export cache, replacing a file of that name. Returns its URI. */
  writeCacheFile(fileName: string, content: string | Uint8Array): Promise<string>;
  /** Deletes every file that the app exported, printed or picked. */
  clearCache(): Promise<void>;
  /** Resolves to `null` when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Reads a bundled asset, such as a font to embed in a PDF. */
  readAssetBase64(assetModule: number): Promise<string>;
}

export interface PdfPrinter {
  /** Prints `html` on A4 pages to `fileName` in the export cache. Returns its URI. */
  printToFile(fileName: string, html: string): Promise<string>;
}

export type SharedFileType = 'json' | 'pdf' | 'xlsx';

export interface ShareSheet {
  /** Resolves when the sheet closes. The platforms do not report whether the user shared. */
  shareFile(uri: string, options: { fileType: SharedFileType; title: string }): Promise<void>;
}

export interface NetworkState {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Browser {
  /** Rejects when no browser opens. A page that fails to load is not reported. */
  openPage(url: string): Promise<void>;
}

export interface Links {
  /** Hands `url` to another app. Rejects when no app accepts it. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
}

export interface AppHost {
  version: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): readonly string[];
  hideSplashScreen(): void;
  /** Makes system dialogs and bars follow the app's theme. */
  setNativeTheme(theme: ThemeSetting): void;
}

export interface MapViewProps {
  latitude: number;
  longitude: number;
  /** Draws an area around the point, not a pin. */
  isApproximate: boolean;
  title: string;
  onLoaded: () => void;
}

/** The picker is open for as long as it is mounted, and calls exactly one of its callbacks. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  /** Opens on the list of years, for dates far from `value`. */
  startsWithYear?: boolean;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  idGenerator: IdGenerator;
  lifecycle: AppLifecycle;
  backButton: BackButton;
  notifications: NotificationScheduler;
  fileSystem: FileSystem;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  network: NetworkState;
  browser: Browser;
  links: Links;
  haptics: Haptics;
  host: AppHost;
  /** `null` in an Android build without a Google Maps key, where mounting a map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
