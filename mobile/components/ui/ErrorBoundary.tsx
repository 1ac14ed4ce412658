import { Component, type ReactElement, type ReactNode } from 'react';
import { queryClient } from '../../api/queryClient';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './States';

interface Props {
  children: ReactNode;
  /** A way out besides trying again, such as Hang up. */
  exit?: { label: string; onPress: () => void };
  /** Drawn in place of the usual notice. */
  fallback?: ReactNode;
  /** When this changes, the children are tried again. */
  resetKey?: unknown;
}

interface State {
  failed: boolean;
  resetKey?: unknown;
}

/** Confines a fault in drawing to its children. React would otherwise take down the whole app. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false, resetKey: this.props.resetKey };

  static getDerivedStateFromError(): Partial<State> {
    return { failed: true };
  }

  static getDerivedStateFromProps({ resetKey }: Props, state: State): State | null {
    return resetKey === state.resetKey ? null : { failed: false, resetKey };
  }

  private readonly retry = (): void => {
    // The fault may lie in what the screen had cached, and it would be given the same again.
    void queryClient.resetQueries({ type: 'inactive' });
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    const { children, exit, fallback } = this.props;
    if (!this.state.failed) return children;
    if (fallback !== undefined) return fallback;
    return (
      <Screen footer={exit && <Button variant="danger" {...exit} />}>
        <EmptyState
          icon="construct-outline"
          tone="accent"
          title="This screen couldn’t be shown"
          message="The fault is in Voice Match, not in anything you did."
          action={{ label: 'Try again', onPress: this.retry }}
        />
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`: a screen that fails leaves the header and the tabs working. */
export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
