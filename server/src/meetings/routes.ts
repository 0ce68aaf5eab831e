import type { Feature } from '../http/feature';

export const meetingFeature: Feature = () => {};
