import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../design-system/Button.tsx';
import { EmptyState } from '../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';
import { useRuntime } from '../operations/useRuntime.ts';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { navigation } = useRuntime();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function leaveFailedScreen(): void {
    if (navigation.isReady() && navigation.canGoBack()) navigation.goBack();
    else resetErrorBoundary();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm },
      ]}
    >
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Your ideas, scripts and takes are safe on this iPhone."
      />
      <Button label="Keep going" onPress={leaveFailedScreen} />
    </ScrollView>
  );
}

/**
 * Reports a rendering error and replaces `children`, while the store and the request queue keep running. Around
 * one screen, its button goes back. Around the navigator, it starts the screens again.
 */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { store, services } = useRuntime();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={(error) => services.errorReporter.reportError(error)}
      onReset={store.reloadWithFullValidation}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN } });
