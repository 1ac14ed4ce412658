import { billingFeature } from './billing/feature';
import { boardFeature } from './board/feature';
import { chatFeature } from './chat/feature';
import { credentialsFeature } from './accounts/credentials';
import { accountsFeature } from './accounts/feature';
import type { Feature } from './doors';
import { friendsFeature } from './friends/feature';
import { legalFeature } from './legal/feature';
import { profilesFeature } from './profiles/feature';
import { quizFeature } from './quiz/feature';
import { safetyFeature } from './safety/feature';
import { registrationFeature } from './registration/feature';
import { switchboardFeature } from './switchboard/feature';

export const features: Feature[] = [
  // One a line.
  switchboardFeature,
  boardFeature,
  friendsFeature,
  chatFeature,
  credentialsFeature,
  accountsFeature,
  legalFeature,
  registrationFeature,
  profilesFeature,
  quizFeature,
  safetyFeature,
  billingFeature,
];
