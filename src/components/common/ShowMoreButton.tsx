import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { Pagination } from '@/hooks/common/usePagedQuery';

export function ShowMoreButton({ pagination }: { pagination: Pagination }): ReactElement | null {
  if (!pagination.hasNextPage) return null;
  return (
    <Button
      isCompact
      variant="plain"
      title="Show more"
      isLoading={pagination.isFetchingNextPage}
      onPress={() => void pagination.fetchNextPage()}
    />
  );
}
