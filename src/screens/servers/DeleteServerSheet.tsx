import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useStores } from '@/contexts/AppContext';
import { listDependentServers } from '@/services/servers/jumpRoutes';
import type { Server } from '@/services/storage/serverSchema';
import { deleteServer } from '@/stores/deleteServer';
import { formatCount } from '@/utils/formatCount';

interface DeleteServerSheetProps {
  server: Server;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteServerSheet({ server, isVisible, onClose }: DeleteServerSheetProps): ReactElement {
  const stores = useStores();
  const dependents = listDependentServers(
    server.id,
    useStore(stores.servers, (state) => state.servers),
  );

  function confirmDeletion(): void {
    const { showToast, showError } = stores.toast.getState();
    deleteServer(stores, server.id).then(
      () => showToast('Server deleted'),
      (error: unknown) => showError(error, 'The server could not be deleted. Try again.'),
    );
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Delete ${server.name}?`}
      message={`Its history, saved ${server.authMethod === 'key' ? 'key' : 'password'} and trusted fingerprint are deleted from this phone, and its connection is closed.`}
      confirmLabel="Delete"
      isDestructive
      onClose={onClose}
      onConfirm={confirmDeletion}
    >
      {dependents.length > 0 && (
        <StatusBanner
          tone="warning"
          title={`It is the jump host of ${formatCount(dependents.length, 'other server')}`}
          message={`${dependents.map(({ name }) => name).join(', ')} will not connect until you choose another jump host.`}
        />
      )}
    </ConfirmSheet>
  );
}
