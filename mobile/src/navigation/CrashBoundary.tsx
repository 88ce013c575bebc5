import { Component, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { CircleAlertIcon } from '../components/ui/icons';
import { useSessionManager } from '../session/context';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const session = useSessionManager();

  /** A saved reply may be the cause. Those can be fetched again; the outbox and drafts are kept. */
  function retry(): void {
    session.state.getState().userSession?.queryClient.removeQueries({ type: 'inactive' });
    onRetry();
  }

  return (
    <Screen title="Sorry">
      <EmptyState
        icon={CircleAlertIcon}
        tone="bad"
        title="This screen ran into a problem"
        hint="Your drafts and everything waiting to send are safe."
      >
        <Button title="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps a crash to the one screen that had it. React offers this only to class components. */
class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

/** A navigator's `screenLayout`. */
export const withCrashBoundary = ({ children }: { children: ReactNode }): ReactElement => (
  <CrashBoundary>{children}</CrashBoundary>
);
