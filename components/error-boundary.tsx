import { Component, type ReactNode } from 'react';
import { t } from '@/locales/i18n';
import { Screen } from './ui/screen';
import { EmptyState } from './ui/states';

/** Keeps a fault in one screen from taking the app with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const retry = { title: t('common.retry'), onPress: () => this.setState({ failed: false }) };
    return (
      <Screen centered>
        <EmptyState
          icon="construct-outline"
          title={t('common.crashTitle')}
          text={t('common.crashText')}
          action={retry}
        />
      </Screen>
    );
  }
}
