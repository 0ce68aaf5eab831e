import type { PickDocument } from './types';

const ACCEPTED = {
  image: 'image/png,image/jpeg',
  attachment: 'image/png,image/jpeg,application/pdf',
  programme: '',
};

export const pickDocument: PickDocument = kind =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED[kind];
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, source: file } : null);
    };
    input.click();
  });
