import type { UploadSource } from '../../../network/apiClient';

export const PHOTO_SIDE = 640;

/** A JPEG or PNG of at most `PHOTO_SIDE` pixels a side, or null if the user picks none. */
export type PickPhoto = () => Promise<UploadSource | null>;
