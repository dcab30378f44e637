import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintingService } from '@/lib/services';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
/** 15 mm. */
const MARGIN_PT = 42.5;
const PAGE_MARGIN_RESET = '<style>@page { margin: 0 }</style>';

/**
 * Android takes its margins from the `@page` rule in `html` and ignores `margins`. iOS takes them
 * from `margins`, and WebKit would subtract the `@page` margin from the page a second time.
 */
async function createPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html: Platform.OS === 'ios' ? html + PAGE_MARGIN_RESET : html,
    width: A4_WIDTH_PT,
    height: A4_HEIGHT_PT,
    margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
    // Android's WebView otherwise scales the text by the system font size.
    textZoom: 100,
  });
  return uri;
}

async function readFontBase64(fontModule: number): Promise<string> {
  // In a release build, downloadAsync reads the app's own resources and makes no request.
  const { localUri } = await Asset.fromModule(fontModule).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset of fontModule ${fontModule} has no localUri`);
  }
  return new File(localUri).base64();
}

export const devicePrinting: PrintingService = { createPdf, readFontBase64 };
