import { lightColors } from '../../../styles/colors';

const SHOWN_MS = 3500;

export function toast(message: string) {
  const note = document.createElement('div');
  note.role = 'status';
  note.textContent = message;
  note.style.cssText = `position:fixed;z-index:10000;inset:auto 24px 90px;margin:auto;width:fit-content;padding:12px 16px;border-radius:12px;pointer-events:none;font:0.875rem Roboto,sans-serif;background:${lightColors.text};color:${lightColors.card}`;
  document.body.append(note);
  setTimeout(() => note.remove(), SHOWN_MS);
}
