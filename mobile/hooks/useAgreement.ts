import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTermsToAgree, type Terms } from '../api/terms';

export interface Agreement {
  query: UseQueryResult<Terms>;
  /** Whether the text of the current version has been drawn. Until then it can't be agreed to. */
  shown: boolean;
  /** The version that is agreed to, or empty. */
  version: string;
  /** Whether the terms changed under a tick, which cleared it. */
  changed: boolean;
  setAgreed: (agreed: boolean) => void;
  /** Tells which version's text is on screen: empty for none. */
  setShownVersion: (version: string) => void;
}

/** A tick belongs to the version whose text is on screen, and does not carry over to the next. */
export function useAgreement(): Agreement {
  const query = useTermsToAgree();
  const [ticked, setTicked] = useState('');
  const [shownVersion, setShownVersion] = useState('');
  const current = query.data?.version;
  const shown = shownVersion === current;
  return {
    query,
    shown,
    version: shown && ticked === current ? ticked : '',
    changed: ticked !== '' && ticked !== current,
    setAgreed: (agreed) => setTicked(agreed ? shownVersion : ''),
    setShownVersion,
  };
}
