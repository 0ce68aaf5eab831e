import type { Feature } from '../http/feature';

export const erasureFeature: Feature = () => {};
