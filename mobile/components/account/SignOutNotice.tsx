import type { ReactElement } from 'react';
import { useAccountNotices } from '../../api/accountNotices';
import { Notice } from '../ui';

/** Says why the device was signed out, if its member didn't do that. */
export function SignOutNotice(): ReactElement | null {
  const signedOut = useAccountNotices((notices) => notices.signedOut);
  return (
    signedOut && (
      <Notice
        tone={signedOut.cause === 'deleted' ? 'success' : 'accent'}
        message={signedOut.message}
      />
    )
  );
}
