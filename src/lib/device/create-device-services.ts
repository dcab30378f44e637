import { deviceBackupFiles } from '@/lib/device/backup-files';
import { deviceCamera } from '@/lib/device/camera';
import { openDeviceStores } from '@/lib/device/database';
import { deviceFiles } from '@/lib/device/files';
import { deviceHaptics } from '@/lib/device/haptics';
import { generateId } from '@/lib/device/ids';
import { deviceImages } from '@/lib/device/images';
import { devicePhotoLibrary } from '@/lib/device/photo-library';
import { devicePhotoPicker } from '@/lib/device/photo-picker';
import { devicePrinting } from '@/lib/device/printing';
import { deviceSharing } from '@/lib/device/sharing';
import { deviceSystemSettings } from '@/lib/device/system-settings';
import { deviceToast } from '@/lib/device/toast';
import { deviceViewCapture } from '@/lib/device/view-capture';
import type { AppServices } from '@/lib/services';

export function createDeviceServices(): AppServices {
  return {
    openStores: openDeviceStores,
    backupFiles: deviceBackupFiles,
    camera: deviceCamera,
    photoPicker: devicePhotoPicker,
    images: deviceImages,
    viewCapture: deviceViewCapture,
    files: deviceFiles,
    photoLibrary: devicePhotoLibrary,
    sharing: deviceSharing,
    printing: devicePrinting,
    toast: deviceToast,
    haptics: deviceHaptics,
    systemSettings: deviceSystemSettings,
    getCurrentTime: Date.now,
    generateId,
  };
}
