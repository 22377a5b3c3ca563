import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import { saveCameraTokenRef } from '@/service/account/sessionStorage';
import type {
  CameraDevice,
  CameraLink,
  CameraLinkPage,
  CameraLinkSettings,
} from '@/types/api.generated';

const REMOVE_IN_RING_ADVICE = 'To finish, remove Yardlapse in the Ring app too.';

export function useCameraLinks(): UseQueryResult<CameraLinkPage> {
  const { cameraService } = useAccount();
  const { secureStore } = useServices();
  return useQuery({
    queryKey: queryKeys.cameraLinks,
    queryFn: async () => {
      const links = await cameraService.listLinks();
      await saveCameraTokenRef(secureStore, links.account?.tokenRef ?? null);
      return links;
    },
    // The connection is completed in the browser.
    refetchOnWindowFocus: 'always',
  });
}

export function useCameraDevices(): UseQueryResult<CameraDevice[]> {
  const { cameraService } = useAccount();
  return useQuery({
    queryKey: queryKeys.cameraDevices,
    queryFn: () => cameraService.listDevices(),
  });
}

export function useConnectCameraAccount(): Mutation<void, void> {
  const { cameraService } = useAccount();
  const { system } = useServices();
  return useServerMutation(async () => {
    const connectUrl = await cameraService.startConnection();
    if (connectUrl) await system.openUrl(connectUrl);
  });
}

export function useDisconnectCameraAccount(): Mutation {
  const { cameraService } = useAccount();
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: 'Disconnect Ring?',
      message: `Daily photos will stop; the ones you have are kept. ${REMOVE_IN_RING_ADVICE}`,
      confirmLabel: 'Disconnect',
    }),
    deleteRecord: () => cameraService.disconnectAccount(),
    successMessage: 'Ring disconnected',
  });
}

/** Creates a link when `linkId` is undefined. */
export function useSaveCameraLink(
  linkId: string | undefined,
): Mutation<CameraLinkSettings, CameraLink> {
  const { cameraService } = useAccount();
  const [newLinkId] = useState(useServices().system.generateId);
  return useServerMutation(
    (_http, settings: CameraLinkSettings) => cameraService.saveLink(linkId ?? newLinkId, settings),
    'Camera saved',
  );
}

export function useUnlinkCamera(link: CameraLink): Mutation {
  const { cameraService } = useAccount();
  const isLastLink = useCameraLinks().data?.items.length === 1;
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: `Unlink ${link.deviceName}?`,
      message: `Its daily photos will stop; the ones you have are kept.${isLastLink ? ` This also disconnects your Ring account. ${REMOVE_IN_RING_ADVICE}` : ''}`,
      confirmLabel: 'Unlink',
    }),
    deleteRecord: () => cameraService.deleteLink(link.id),
    successMessage: 'Camera unlinked',
  });
}

export function useLatestCameraImage(deviceId: string): Mutation<void, string> {
  const { cameraService } = useAccount();
  return useMutation({ mutationFn: () => cameraService.fetchLatestImage(deviceId) });
}
