import { Component, type ReactNode } from 'react';
import { ErrorCard } from '@/components/common/ErrorCard';
import { i18n } from '@/lib/i18n';
import { BareFrame } from './BareFrame';

interface Props {
  children: ReactNode;
  /** A way out, for a screen that fails again on Retry. */
  escape?: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <BareFrame>
        <ErrorCard
          title={i18n.t('common.frame.crashed')}
          message={i18n.t('common.frame.crashedHint')}
          onRetry={() => this.setState({ failed: false })}
        />
        {this.props.escape}
      </BareFrame>
    );
  }
}
