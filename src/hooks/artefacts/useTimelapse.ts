import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import { listTimelapseFrames, type FrameQuery } from '@/service/api/artefacts.service';
import { exportTimelapse } from '@/service/artefacts/exportTimelapse';
import type { Artefact, NewTimelapse, TimelapseFrames } from '@/types/api.generated';
import { useSaveToLibrary } from './useArtefacts';

const ALIGNMENT_POLL_INTERVAL_MS = 2000;

export function useTimelapseFrames(frameQuery: FrameQuery): UseQueryResult<TimelapseFrames> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.timelapseFrames(frameQuery),
    queryFn: () => listTimelapseFrames(http, frameQuery),
    placeholderData: keepPreviousData,
    refetchInterval: (query) => (query.state.data?.isAligning ? ALIGNMENT_POLL_INTERVAL_MS : false),
  });
}

/** The export continues, and is saved to the library, even if the user leaves the screen. */
export function useExportTimelapse(): {
  mutation: Mutation<NewTimelapse, Artefact>;
  progress: number;
} {
  const [progress, setProgress] = useState(0);
  const saveToLibrary = useSaveToLibrary();
  const mutation = useServerMutation(async (http, request: NewTimelapse) => {
    setProgress(0);
    const artefact = await exportTimelapse(http, request, setProgress);
    saveToLibrary.mutate(artefact);
    return artefact;
  });
  return { mutation, progress };
}
