import type { AppServices, PermissionResult } from '@/lib/services';

import type { PreviewOptions } from './preview-options';
import { saveSampleJobs } from './samples/save-sample-jobs';
import { createBackupFiles } from './stand-ins/backup-files';
import { chooseFile, downloadFile } from './stand-ins/browser-files';
import { CrashingCameraView, SampleCameraView } from './stand-ins/CameraViews';
import { createStoreOpener, loadSqlJs } from './stand-ins/database';
import { createFiles } from './stand-ins/files';
import { loadFonts } from './stand-ins/fonts';
import { createViewCapture, previewImages } from './stand-ins/images';
import { showToast } from './stand-ins/toast';

export async function createPreviewServices(options: PreviewOptions): Promise<AppServices> {
  const { isPersistent } = options;
  const [sqlJs, files, fonts] = await Promise.all([
    loadSqlJs(),
    createFiles(isPersistent),
    loadFonts(),
  ]);
  const openStores = createStoreOpener(sqlJs, {
    isPersistent,
    failure: options.failure,
    seed: async (stores) => {
      const { appearance, sampleJobCount } = options;
      await saveSampleJobs(stores, files, sampleJobCount);
      if (appearance) await stores.settingsStore.saveSettings({ appearance });
    },
  });

  async function requestPermission(name: string): Promise<PermissionResult> {
    return options.deniedPermissions.includes(name) ? 'blocked' : 'granted';
  }

  return {
    openStores,
    files,
    backupFiles: createBackupFiles(sqlJs),
    images: previewImages,
    viewCapture: createViewCapture(fonts.css),
    camera: {
      requestPermission: () => requestPermission('camera'),
      CameraView: options.failure === 'render' ? CrashingCameraView : SampleCameraView,
    },
    photoPicker: {
      pickPhoto: () => chooseFile('image/*').then((file) => file && URL.createObjectURL(file)),
      getPendingPhoto: async () => null,
    },
    photoLibrary: {
      requestPermission: () => requestPermission('photos'),
      saveImage: async (uri) => downloadFile(uri, 'access-tag.png'),
    },
    // A page cannot write a PDF, so the report downloads as the HTML that a phone would print.
    printing: {
      createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      readFontBase64: async (fontModule) => fonts.base64ByModule.get(fontModule) ?? '',
    },
    sharing: {
      shareFile: async ({ uri, fileName }) =>
        downloadFile(uri, fileName.replace(/\.pdf$/, '.html')),
    },
    toast: { showToast },
    haptics: { playFeedback: () => undefined },
    systemSettings: { openSettings: async () => showToast('On a phone, this opens Settings.') },
    getCurrentTime: () => Date.now(),
    generateId: () => crypto.randomUUID(),
  };
}
