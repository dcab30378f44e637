import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePrinting } from '@/lib/device/printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<style>@page { size: A4; margin: 15mm }</style><p>Report</p>';
const PDF_URI = 'file:///cache/Print/5f0c.pdf';
const FONT_MODULE = 7;

async function capturePrintOptions(
  platform: 'ios' | 'android',
): Promise<FilePrintOptions | undefined> {
  jest.replaceProperty(Platform, 'OS', platform);
  await devicePrinting.createPdf(HTML);
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

function mockFontAsset(localUri: string | null): void {
  const asset = new Asset({ name: 'Geist', type: 'ttf', uri: 'geist' });
  asset.localUri = localUri;
  jest.spyOn(asset, 'downloadAsync').mockResolvedValue(asset);
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
}

describe('createPdf', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
  });

  it('resolves with the URI of the PDF', async () => {
    await expect(devicePrinting.createPdf(HTML)).resolves.toBe(PDF_URI);
  });

  it('requests A4 pages', async () => {
    expect(await capturePrintOptions('android')).toMatchObject({ width: 595, height: 842 });
  });

  it('keeps the @page margin on Android', async () => {
    expect(await capturePrintOptions('android')).toMatchObject({ html: HTML });
  });

  it('ignores the system font size on Android', async () => {
    expect(await capturePrintOptions('android')).toMatchObject({ textZoom: 100 });
  });

  it('replaces the @page margin with native 15 mm margins on iOS', async () => {
    expect(await capturePrintOptions('ios')).toMatchObject({
      html: `${HTML}<style>@page { margin: 0 }</style>`,
      margins: { top: 42.5, right: 42.5, bottom: 42.5, left: 42.5 },
    });
  });

  it('rejects when the PDF cannot be written', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('ENOSPC'));

    await expect(devicePrinting.createPdf(HTML)).rejects.toThrow('ENOSPC');
  });
});

describe('readFontBase64', () => {
  it("resolves with the asset's local file as base64", async () => {
    const fontFile = new File(Paths.cache, 'ExponentAsset-geist.ttf');
    fontFile.write('font');
    mockFontAsset(fontFile.uri);

    await expect(devicePrinting.readFontBase64(FONT_MODULE)).resolves.toBe(btoa('font'));
  });

  it('rejects when the asset has no localUri', async () => {
    mockFontAsset(null);

    await expect(devicePrinting.readFontBase64(FONT_MODULE)).rejects.toThrow('no localUri');
  });
});
