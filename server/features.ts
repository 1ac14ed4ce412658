import { billingFeature } from './billing/feature';
import { boardFeature } from './board/feature';
import { chatFeature } from './chat/feature';
import type { Feature } from './doors';
import { friendsFeature } from './friends/feature';
import { profilesFeature } from './profiles/feature';
import { quizFeature } from './quiz/feature';
import { safetyFeature } from './safety/feature';
import { switchboardFeature } from './switchboard/feature';

export const features: Feature[] = [
  // One a line.
  switchboardFeature,
  boardFeature,
  friendsFeature,
  chatFeature,
  profilesFeature,
  quizFeature,
  safetyFeature,
  billingFeature,
];
