import type { Feature } from './doors';
import { profilesFeature } from './profiles/feature';
import { quizFeature } from './quiz/feature';
import { switchboardFeature } from './switchboard/feature';

export const features: Feature[] = [
  // One a line.
  switchboardFeature,
  profilesFeature,
  quizFeature,
];
