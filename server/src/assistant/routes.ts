import type { Feature } from '../http/feature';

export const assistantFeature: Feature = () => {};
