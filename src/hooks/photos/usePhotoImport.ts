import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showSuccessToast } from '@/components/common/ToastHost';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ImportOutcome } from '@/service/photos/PhotoImporter';
import { formatCount } from '@/utils/formatting';

export interface PhotoImport {
  progress: { doneCount: number; totalCount: number } | null;
  isPending: boolean;
  outcomes: ImportOutcome[];
  startImport: () => void;
  dismissOutcomes: () => void;
}

/** `onPickerClosed` runs when the system's picker returns, with or without photos. */
export function usePhotoImport(zoneId: string, onPickerClosed?: () => void): PhotoImport {
  const { photoSource } = useServices();
  const { photoImporter } = useAccount();
  const [progress, setProgress] = useState<PhotoImport['progress']>(null);

  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: async () => {
      const photos = await photoSource.pickPhotos().finally(onPickerClosed);
      const outcomes: ImportOutcome[] = [];
      for (const photo of photos) {
        setProgress({ doneCount: outcomes.length, totalCount: photos.length });
        outcomes.push(await photoImporter.addPickedPhoto(zoneId, photo));
      }
      const addedCount = outcomes.filter((outcome) => 'photoId' in outcome).length;
      if (addedCount > 0) showSuccessToast(`${formatCount(addedCount, 'photo')} added`);
      return outcomes;
    },
    onSettled: () => setProgress(null),
  });

  return { progress, isPending, outcomes: data ?? [], startImport: mutate, dismissOutcomes: reset };
}
