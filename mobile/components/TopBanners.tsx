import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useConnection } from '../api/connection';
import { useIsOnMatchTab } from '../hooks/useIsOnMatchTab';
import { selectMinimisedTicket, useActivity } from '../stores/activity';
import { IdleBanner } from './match/IdleBanner';
import { SearchBar } from './match/SearchBar';
import { OfflineBanner } from './OfflineBanner';

function Banner(): ReactElement | null {
  const ticket = useActivity(selectMinimisedTicket);
  const online = useConnection((connection) => connection.online);
  const onMatchTab = useIsOnMatchTab();
  // The search bar says by itself that the connection is down.
  if (ticket) return <SearchBar ticket={ticket} />;
  if (!online) return <OfflineBanner />;
  // The Match tab says the same things beside its Start button.
  return onMatchTab ? null : <IdleBanner />;
}

/** Puts one strip at most above the member's screens. */
export function TopBanners({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Banner />
      {/* Measures the insets again, because a strip takes the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}
