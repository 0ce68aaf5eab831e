import type { Sharing } from './types';

const KEPT_MS = 60_000;

export const shareFile: Sharing['shareFile'] = async file => {
  const content =
    'text' in file
      ? file.text
      : Uint8Array.from(atob(file.base64), byte => byte.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([content], { type: file.mime }));
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
};

export const shareLink: Sharing['shareLink'] = async (_title, url) => {
  await navigator.clipboard.writeText(url);
  return 'copied';
};
