import type { Feature } from '../http/feature';

export const peopleFeature: Feature = () => {};
