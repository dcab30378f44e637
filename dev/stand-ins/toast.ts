import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';

const TOAST_ID = 'toast';
const TOAST_DURATION_MS = 3000;

export function showToast(message: string): void {
  document.getElementById(TOAST_ID)?.remove();
  const toast = Object.assign(document.createElement('div'), {
    id: TOAST_ID,
    role: 'status',
    textContent: message,
  });
  toast.style.cssText = `position: fixed; inset: auto 16px 176px; max-width: 420px; margin: auto; padding: 12px 16px;
    border-radius: 8px; pointer-events: none; font: 15px ${FONT_FAMILIES.medium};
    background: ${PALETTES.dark.border}; color: ${PALETTES.dark.primary};`;
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
