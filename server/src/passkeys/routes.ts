import type { Feature } from '../http/feature';

export const passkeyFeature: Feature = () => {};
