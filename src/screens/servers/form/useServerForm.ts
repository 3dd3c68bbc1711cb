import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useStores } from '@/contexts/AppContext';
import { selectSecret, shouldRememberSecret, type StoredSecret } from '@/services/servers/selectSecret';
import { createServerFormSchema, type ServerFormValues } from '@/services/servers/serverFormSchema';
import {
  applyHostInput,
  applyProtocol,
  createFormValues,
  getServerFields,
  isSameEndpoint,
} from '@/services/servers/serverFormValues';
import type { Server, TrustedHostKey } from '@/services/storage/serverSchema';

import { useConnectionTest, type ConnectionTestState } from './useConnectionTest';

export interface ServerForm {
  serverId: string;
  form: UseFormReturn<ServerFormValues>;
  values: ServerFormValues;
  storedSecret: StoredSecret | null;
  testState: ConnectionTestState;
  setField: <Name extends keyof ServerFormValues>(name: Name, value: ServerFormValues[Name]) => void;
  setProtocol: (protocol: Server['protocol']) => void;
  splitHostInput: () => void;
  startTest: () => Promise<void>;
  resetTest: () => void;
  /** Resolves to whether the server was saved. */
  saveServer: () => Promise<boolean>;
}

const COPY_SUFFIX = ' copy';
/** Editing any other field cancels a running test and removes its result. */
const UNTESTED_FIELD_NAMES = new Set(['name', 'group', 'shouldRemember']);

function createCopyName(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
}

/** `source` is the server to edit or, with `isDuplicate`, to start from. `sourceSecret` is its stored secret. */
export function useServerForm(
  source: Server | undefined,
  sourceSecret: string | null,
  isDuplicate: boolean,
): ServerForm {
  const stores = useStores();
  const { settings } = stores.settings.getState();
  const editedServer = isDuplicate ? undefined : source;
  const storedSecret = source && sourceSecret !== null ? { server: source, value: sourceSecret } : null;
  const [identity] = useState(() => ({
    id: editedServer?.id ?? createUuid(),
    createdAt: editedServer?.createdAt ?? new Date().toISOString(),
  }));
  /** The server as it was tested when the user trusted its host key. */
  const [testedServer, setTestedServer] = useState<Server>();
  const { state: testState, startTest, resetTest } = useConnectionTest();

  const form = useForm<ServerFormValues>({
    resolver: zodResolver(createServerFormSchema(storedSecret)),
    defaultValues: {
      ...createFormValues(settings, source),
      ...(source && isDuplicate && { name: createCopyName(source.name) }),
    },
  });
  const values = useWatch({ control: form.control, compute: (currentValues: ServerFormValues) => currentValues });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name && !UNTESTED_FIELD_NAMES.has(name)) resetTest();
        },
      }),
    [form, resetTest],
  );

  const setField: ServerForm['setField'] = (name, value) =>
    form.setValue<keyof ServerFormValues>(name, value, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });

  function setChangedFields(nextValues: ServerFormValues): void {
    for (const name of ['protocol', 'host', 'port', 'username', 'gatewayPath'] as const) {
      if (nextValues[name] !== form.getValues(name)) setField(name, nextValues[name]);
    }
  }

  const splitHostInput = (): void => setChangedFields(applyHostInput(form.getValues(), settings));

  /** Returns `null` when a field is invalid. */
  async function validateForm(): Promise<{ server: Server; secret: string | null } | null> {
    splitHostInput();
    let isValid = false;
    await form.handleSubmit(() => (isValid = true))();
    if (!isValid) return null;

    const validValues = form.getValues();
    const fields = getServerFields(validValues);
    const knownServer = [testedServer, editedServer].find((server) => server && isSameEndpoint(server, fields));
    const { trustedHostKey, startMethod } = knownServer ?? {};
    const secret = selectSecret(validValues, storedSecret);
    return { server: { ...identity, ...fields, trustedHostKey, startMethod }, secret };
  }

  return {
    serverId: identity.id,
    form,
    values,
    storedSecret,
    testState,
    setField,
    setProtocol: (nextProtocol) => setChangedFields(applyProtocol(form.getValues(), nextProtocol, settings)),
    splitHostInput,
    resetTest,

    async startTest() {
      const result = await validateForm();
      if (!result) return;
      await startTest(result.server, result.secret, (trustedHostKey: TrustedHostKey) =>
        setTestedServer({ ...result.server, trustedHostKey }),
      );
    },

    async saveServer() {
      const result = await validateForm();
      if (!result) return false;
      const secret = shouldRememberSecret(form.getValues()) ? result.secret : null;
      const { addServer, updateServer } = stores.servers.getState();
      try {
        await (editedServer ? updateServer(editedServer.id, result.server, secret) : addServer(result.server, secret));
        return true;
      } catch (error) {
        stores.toast.getState().showError(error, 'The server could not be saved. Try again.');
        return false;
      }
    },
  };
}
