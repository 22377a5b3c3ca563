import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="critical"
      title="Something went wrong"
      message="Your photos are safe, including any that haven't uploaded yet."
    >
      <Button title="Try again" icon="refresh" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
