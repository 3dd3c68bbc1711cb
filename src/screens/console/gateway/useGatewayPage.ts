import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/AppContext';
import type { PagePresentation } from '@/services/remote/gateway/GatewayPage';

interface GatewayPageState {
  pageId: number | null;
  /** `hidden` also for a server without an open gateway page. */
  presentation: PagePresentation;
}

export function useGatewayPage(serverId: string): GatewayPageState {
  return useStore(
    useServices().gateway.pages.store,
    useShallow(({ pages }) => {
      const page = pages.findLast((candidate) => candidate.serverId === serverId);
      return { pageId: page?.id ?? null, presentation: page?.presentation ?? 'hidden' };
    }),
  );
}
