import { use, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useConnection } from '../../api/connection';
import { useIsOnMatchTab } from '../../hooks/useIsOnMatchTab';
import { selectMinimisedTicket, useActivity } from '../../stores/activity';
import { IdleBanner } from './IdleBanner';
import { SearchBar } from './SearchBar';
import { OfflineBanner } from '../OfflineBanner';
import { Covered } from '../ui';

function AnyBanner(): ReactElement | null {
  const ticket = useActivity(selectMinimisedTicket);
  const online = useConnection((connection) => connection.online);
  const onMatchTab = useIsOnMatchTab();
  const covered = use(Covered);
  // The search bar says by itself that the connection is down.
  if (ticket) return <SearchBar ticket={ticket} />;
  if (!online) return <OfflineBanner />;
  // The Match tab says the same things beside its Start button.
  return onMatchTab || covered ? null : <IdleBanner minimised />;
}

interface Props {
  /** By default, whichever strip matters most. */
  banner?: ReactElement;
  children: ReactNode;
}

/** Puts one strip at most above the member's screens. */
export function TopBanners({ banner = <AnyBanner />, children }: Props): ReactElement {
  return (
    <>
      {banner}
      {/* Measures the insets again, because a strip takes the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}
