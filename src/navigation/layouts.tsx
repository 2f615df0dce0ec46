import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { PaywallGate } from '../screens/billing/PaywallGate';
import { CrashScreen } from '../screens/shared/CrashScreen';

interface LayoutProps {
  children: ReactNode;
}

/** Each screen has its own boundary, so that one failure leaves the others usable. */
export function renderOpenScreen({ children }: LayoutProps) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}

export function renderLockableScreen({ children }: LayoutProps) {
  return renderOpenScreen({ children: <PaywallGate>{children}</PaywallGate> });
}
