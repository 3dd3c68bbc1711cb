import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { KeyRow } from '@/components/ui/KeyRow';
import { useStores } from '@/contexts/AppContext';

import { FormTextField } from './FormTextField';
import type { ServerForm } from './useServerForm';

/** A text field, with the existing groups as suggestions. */
export function GroupField({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const servers = useStore(useStores().servers, (state) => state.servers);
  const typedName = serverForm.values.group.trim().toLowerCase();
  const suggestions = [...new Set(servers.flatMap(({ group }) => group ?? []))]
    .filter((name) => name.toLowerCase() !== typedName && name.toLowerCase().includes(typedName))
    .map((name) => ({ label: name, onPress: () => serverForm.setField('group', name) }));
  return (
    <>
      <FormTextField
        control={serverForm.form.control}
        name="group"
        label="Group"
        placeholder="Optional, such as Production"
        keyboardType="default"
        autoCapitalize="sentences"
      />
      {suggestions.length > 0 && <KeyRow items={suggestions} />}
    </>
  );
}
