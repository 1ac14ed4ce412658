import type { ReactElement } from 'react';
import { useTermsText } from '../../api/terms';
import { QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { PageFrame } from '../../platform/PageFrame';

/** One version of the terms, on the whole screen. */
export function TermsText({ route }: ScreenProps<'TermsText'>): ReactElement {
  return (
    <Screen scroll={false}>
      <QueryState query={useTermsText(route.params.version)}>
        {(html) => <PageFrame title="Terms of use, full screen" html={html} />}
      </QueryState>
    </Screen>
  );
}
