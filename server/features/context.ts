import type { LegalPage } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';
import type { ContentFilter } from '../filter/contentFilter';
import type { Emit } from '../members/outboundEvents';
import type { RelayMonitor } from '../relay/monitor';
import type { DomainEvents, Switchboard } from '../switchboard/switchboard';
import type { RateLimit, RateRule } from '../utils/rateLimits';

export interface Legal {
  termsVersion: string;
  /** Markdown. */
  texts: Record<LegalPage, string>;
  summary: string[];
}

/** What every feature may use. */
export interface Context extends BaseContext {
  filter: ContentFilter;
  legal: Legal;
  relayMonitor: RelayMonitor;
  switchboard: Switchboard;
  /** Emits on the server that runs the switchboard. */
  domainEvents: DomainEvents;
  emit: Emit;
  /** Call once for each rule, when the feature is set up. */
  rateLimit(rule: RateRule): RateLimit;
}
