import { useEffect, useImperativeHandle } from 'react';

import type { Stores } from '@/db/store-types';
import type {
  AppServices,
  CameraViewProps,
  CaptureOptions,
  PermissionResult,
  SharedFile,
} from '@/lib/services';

import { createFakeBackupFiles } from './fake-backup-files';
import { createFakeFiles } from './fake-files';
import { createMemoryStores } from './memory-stores';
import { TEST_TIME } from '../support/time-constants';

export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAMERA_PHOTO_URI }));
  useEffect(onReady, [onReady]);
  return null;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/**
 * A phone whose state a test sets and inspects. It outlives the app, so starting the app again on
 * the same device is a restart.
 */
export function createFakeDevice(
  stores: Stores & { failNextWrite?(): void } = createMemoryStores(),
) {
  const { files, contents: fileContents } = createFakeFiles();
  const backupFiles = createFakeBackupFiles();
  let idCount = 0;

  const device = {
    stores,
    fileContents,
    backupFiles,

    // Inputs
    now: TEST_TIME,
    cameraPermission: 'granted' as PermissionResult,
    photosPermission: 'granted' as PermissionResult,
    pickedPhotoUri: 'file:///cache/picked.heic' as string | null,
    pendingPhotoUri: null as string | null,
    /** The upright size of every camera or picker result. */
    photoSize: { width_px: 3000, height_px: 4000 },

    // Outputs
    toasts: [] as string[],
    captures: [] as CaptureOptions[],
    libraryUris: [] as string[],
    sharedFiles: [] as SharedFile[],
    printedDocuments: [] as string[],
    settingsOpenCount: 0,
  };

  const services: AppServices = {
    openStores: async () => device.stores,
    files,
    backupFiles,
    camera: { requestPermission: async () => device.cameraPermission, CameraView: FakeCameraView },
    photoPicker: {
      pickPhoto: async () => device.pickedPhotoUri,
      async getPendingPhoto() {
        const uri = device.pendingPhotoUri;
        device.pendingPhotoUri = null;
        return uri;
      },
    },
    images: {
      async resizeImage(uri, maxSide_px) {
        const { width_px, height_px } = device.photoSize;
        const scale = Math.min(1, maxSide_px / Math.max(width_px, height_px));
        return {
          uri: `${uri}?resized=${maxSide_px}`,
          width_px: width_px * scale,
          height_px: height_px * scale,
        };
      },
      encodeDataUri: async (uri) => `data:image/jpeg;base64,${btoa(uri)}`,
    },
    viewCapture: {
      captureView: async (_, options) =>
        `file:///cache/capture-${device.captures.push(options)}.${options.format}`,
    },
    photoLibrary: {
      requestPermission: async () => device.photosPermission,
      saveImage: async (uri) => void device.libraryUris.push(uri),
    },
    sharing: { shareFile: async (file) => void device.sharedFiles.push(file) },
    printing: {
      createPdf: async (html) => `file:///cache/print-${device.printedDocuments.push(html)}.pdf`,
      readFontBase64: async () => btoa('font'),
    },
    toast: { showToast: (message) => void device.toasts.push(message) },
    haptics: { playFeedback() {} },
    systemSettings: { openSettings: async () => void (device.settingsOpenCount += 1) },
    getCurrentTime: () => device.now,
    generateId: () => `${String(++idCount).padStart(8, '0')}-0000-4000-8000-000000000000`,
  };

  return Object.assign(device, { services });
}
