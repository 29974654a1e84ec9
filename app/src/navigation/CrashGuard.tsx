import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';

/** A fault in drawing a screen offers a fresh start instead of closing the app. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyView icon="warning" title={t('common.crashed')}>
        <Button label={t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
      </EmptyView>
    );
  }
}
