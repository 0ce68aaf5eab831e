import type { UploadSource } from '../../../network/apiClient';

export type DocumentKind = 'image' | 'attachment' | 'programme';

/** Null when the user chooses nothing. */
export type PickDocument = (
  kind: DocumentKind,
) => Promise<{ name: string; source: UploadSource } | null>;
