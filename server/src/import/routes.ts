import type { Feature } from '../http/feature';

export const importFeature: Feature = () => {};
