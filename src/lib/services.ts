import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

import type { Stores } from '@/db/store-types';
import type { Timestamp } from '@/domain/record-types';

import type { BackupFilesService } from './backup-files';

/** 'blocked': denied, and only the system settings can grant it. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

/** An image in the cache directory, which the system may clear at any time. */
export interface TemporaryImage {
  uri: string;
  width_px: number;
  height_px: number;
}

export interface CameraHandle {
  /** Resolves with a temporary URI. Rejects before `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  requestPermission(): Promise<PermissionResult>;
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoPickerService {
  /** Resolves with a temporary URI, or null when cancelled. */
  pickPhoto(): Promise<string | null>;
  /** The result of a pick during which the system killed the app, or null. */
  getPendingPhoto(): Promise<string | null>;
}

export interface ImageService {
  /** Re-encodes as an upright JPEG without metadata. Never enlarges. */
  resizeImage(uri: string, maxSide_px: number): Promise<TemporaryImage>;
  /** As `resizeImage`, resolving with a base64 `data:` URI. */
  encodeDataUri(uri: string, maxSide_px: number): Promise<string>;
}

export interface CaptureOptions {
  width_px: number;
  height_px: number;
  format: 'jpg' | 'png';
}

export interface ViewCaptureService {
  /** Resolves with a temporary URI. Lay the view out at the pixel size ÷ `PixelRatio.get()`. */
  captureView(viewRef: RefObject<View | null>, options: CaptureOptions): Promise<string>;
}

/** The app's own flat directory of photos and exported cards. */
export interface FileService {
  getUri(fileName: string): string;
  /** Size in bytes; 0 when the file is missing. */
  getSize(fileName: string): Promise<number>;
  importFile(sourceUri: string, fileName: string): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the file is already missing. */
  deleteFile(fileName: string): Promise<void>;
}

export interface PhotoLibraryService {
  /** Asks for write-only access. */
  requestPermission(): Promise<PermissionResult>;
  saveImage(uri: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: string;
}

export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
}

export interface PrintingService {
  /** Renders A4 pages and resolves with the PDF's temporary URI. */
  createPdf(html: string): Promise<string>;
  /** Base64 of a bundled font, for inlining: the print view loads no local files. */
  readFontBase64(fontModule: number): Promise<string>;
}

export interface ToastService {
  showToast(message: string): void;
}

export interface HapticsService {
  playFeedback(kind: 'step' | 'success' | 'warning' | 'error'): void;
}

export interface SystemSettingsService {
  openSettings(): Promise<void>;
}

/** Every dependency that differs between the phone, the preview and a test. */
export interface AppServices {
  /** Opens and migrates the database. Never resets it, and may be called again after a failure. */
  openStores(): Promise<Stores>;
  camera: CameraService;
  photoPicker: PhotoPickerService;
  images: ImageService;
  viewCapture: ViewCaptureService;
  files: FileService;
  backupFiles: BackupFilesService;
  photoLibrary: PhotoLibraryService;
  sharing: SharingService;
  printing: PrintingService;
  toast: ToastService;
  haptics: HapticsService;
  systemSettings: SystemSettingsService;
  getCurrentTime(): Timestamp;
  /** A UUID. */
  generateId(): string;
}
