import { constructOutline } from 'ionicons/icons';
import { Component, type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';

type Props = { children: ReactNode };

/** Also catches code that fails to load, as the charts' does when the connection drops. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyView
        icon={constructOutline}
        title="This could not be shown"
        line="Check your connection and reload the page."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    );
  }
}
