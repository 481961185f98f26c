import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ErrorState, Header, Screen } from '../components/ui';
import { ApiContext } from '../contexts/ApiContext';
import type { Api } from '../services/api';
import { reportError } from './errorReports';

function CrashedScreen(props: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() && <Header />}>
      <ErrorState {...props} />
    </Screen>
  );
}

/** Confines a rendering error to its screen. Uncaught, it would close the app. */
class ScreenErrorBoundary extends Component<{ children: ReactNode }> {
  static contextType = ApiContext;
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  componentDidCatch(error: unknown): void {
    reportError(this.context as Api, error);
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <CrashedScreen
        error={error}
        onRetry={() => this.setState({ error: undefined })}
      />
    ) : (
      this.props.children
    );
  }
}

export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
