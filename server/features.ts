import type { Feature } from './doors';
import { switchboardFeature } from './switchboard/feature';

export const features: Feature[] = [
  // One a line.
  switchboardFeature,
];
