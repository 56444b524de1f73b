import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Screen } from './Screen';
import { Waiting } from './Waiting';

function RetryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <Waiting
        live={{ fresh: false, refusal: { code: 'unexpected' }, retry: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Offers a retry when a screen fails to render. An uncaught render error would close a release build. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={RetryScreen}>{children}</ErrorBoundary>;
}
