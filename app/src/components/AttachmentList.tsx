import type { Attachment } from '@congress/core/programme/model';

export function AttachmentList(_props: { attachments: Attachment[] }) {
  return null;
}
