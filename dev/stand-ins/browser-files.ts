/** Resolves with null when the chooser is cancelled. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
