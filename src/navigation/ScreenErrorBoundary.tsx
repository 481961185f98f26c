import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ErrorState, Header, Screen } from '../components/ui';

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
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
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
