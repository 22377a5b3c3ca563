import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsWaitingForConnection } from '@/hooks/sync/useOperations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Operation } from '@/service/sync/operations';
import { FailedOperationPanel } from './FailedOperationPanel';
import { SyncStatus } from './SyncStatus';

interface QueuedOperationViewProps {
  operation: Operation;
  title: string;
  offlineMessage: string;
}

/** Fills a screen whose content exists only once a queued operation has reached the server. */
export function QueuedOperationView({
  operation,
  title,
  offlineMessage,
}: QueuedOperationViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isWaiting = useIsWaitingForConnection();
  if (operation.state === 'failed') {
    return (
      <ScrollScreen>
        <FailedOperationPanel operation={operation} onRemoved={() => navigation.goBack()} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <SyncStatus />
      <EmptyState
        icon="leaf"
        title={title}
        message={isWaiting ? offlineMessage : 'This only takes a moment.'}
      >
        {!isWaiting && <ActivityIndicator color={colors.primary} />}
      </EmptyState>
    </ScrollScreen>
  );
}
