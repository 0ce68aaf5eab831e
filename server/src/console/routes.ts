import type { Feature } from '../http/feature';

export const consoleFeature: Feature = () => {};
