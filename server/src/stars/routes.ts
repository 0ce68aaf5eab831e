import type { Feature } from '../http/feature';

export const starFeature: Feature = () => {};
