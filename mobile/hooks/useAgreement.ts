import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTerms, type Terms } from '../api/terms';

export interface Agreement {
  query: UseQueryResult<Terms>;
  /** The version that is agreed to, or empty. */
  version: string;
  /** Whether the terms changed under a tick, which cleared it. */
  changed: boolean;
  setAgreed: (agreed: boolean) => void;
}

/** A tick belongs to one version of the terms, and does not carry over to the next. */
export function useAgreement(): Agreement {
  const query = useTerms();
  const [ticked, setTicked] = useState('');
  const shown = query.data?.version ?? '';
  return {
    query,
    version: ticked === shown ? shown : '',
    changed: ticked !== '' && ticked !== shown,
    setAgreed: (agreed) => setTicked(agreed ? shown : ''),
  };
}
