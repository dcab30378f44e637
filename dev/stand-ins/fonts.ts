import { FONT_ASSETS } from '@/theme/fonts';
import { Asset } from 'expo-asset';

interface LoadedFonts {
  base64ByModule: Map<number, string>;
  /** `@font-face` rules with the files inlined. */
  css: string;
}

async function fetchBase64(fontModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(fontModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Fetched with the page, so that a capture or a report needs no request later. */
export async function loadFonts(): Promise<LoadedFonts> {
  const fonts = await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, fontModule]) => ({
      family,
      fontModule,
      base64: await fetchBase64(fontModule),
    })),
  );
  return {
    base64ByModule: new Map(fonts.map(({ fontModule, base64 }) => [fontModule, base64])),
    css: fonts
      .map(
        ({ family, base64 }) =>
          `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`,
      )
      .join(''),
  };
}
