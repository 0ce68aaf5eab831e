import type { Feature } from '../http/feature';

export const announcementFeature: Feature = () => {};
