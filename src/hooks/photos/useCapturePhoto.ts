import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Mutation } from '@/hooks/common/useServerMutation';
import { AppError } from '@/service/AppError';

/** Resolves with the new photo's ID once it is safely in the queue. */
export function useCapturePhoto(zoneId: string): Mutation<CameraView, string> {
  const { photoImporter } = useAccount();
  const { system } = useServices();
  return useMutation({
    mutationFn: async (camera: CameraView) => {
      system.playHaptic();
      const { uri } = await camera.takePictureAsync().catch((cause: unknown) => {
        throw new AppError('capture_failed', 'the camera returned no picture', { cause });
      });
      return photoImporter.addCapturedPhoto(zoneId, uri);
    },
  });
}
