import { credentialsFeature } from './features/accounts/credentials';
import { downloadFeature } from './features/accounts/download';
import { accountsFeature } from './features/accounts/feature';
import { billingFeature } from './features/billing/feature';
import { callsFeature } from './features/calls/feature';
import { chatFeature } from './features/chat/feature';
import { friendsFeature } from './features/friends/feature';
import { legalFeature } from './features/legal/feature';
import { missedCallsFeature } from './features/missedCalls/feature';
import { postsFeature } from './features/posts/feature';
import { profilesFeature } from './features/profiles/feature';
import { quizFeature } from './features/quiz/feature';
import { registrationFeature } from './features/registration/feature';
import type { Feature } from './features/registry';
import { safetyFeature } from './features/safety/feature';
import { moderationFeature } from './features/safety/moderationFeature';

/** A feature imports only those above it in this list. */
export const allFeatures: Feature[] = [
  legalFeature,
  registrationFeature,
  profilesFeature,
  quizFeature,
  billingFeature,
  postsFeature,
  missedCallsFeature,
  friendsFeature,
  chatFeature,
  callsFeature,
  safetyFeature,
  moderationFeature,
  credentialsFeature,
  downloadFeature,
  accountsFeature,
];
