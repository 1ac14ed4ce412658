export interface Plan {
  /** As the store words it, such as "$4.99 a month". */
  priceText: string;
  /** How the plan renews, and where to manage or cancel it. */
  terms: string;
}

/** A store. It sells the plan; the server's entitlement alone decides who has it. */
export interface BillingService {
  /** Null where purchases are unavailable. */
  getPlan(): Promise<Plan | null>;
  /** A refusal or a cancel changes nothing. Rejects if the outcome is unknown. */
  purchase(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<'restored' | 'none'>;
  /** Returns a function that removes the listener. */
  onEntitlementChange(listener: () => void): () => void;
}
