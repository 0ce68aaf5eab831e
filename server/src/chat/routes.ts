import type { Feature } from '../http/feature';

export const chatFeature: Feature = () => {};
