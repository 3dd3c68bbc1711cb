import { useCallback, useMemo, useState } from 'react';

import type { CommandArgument } from '@/powershell/CommandArgument';
import type { CommandMetadata } from '@/powershell/CommandMetadata';

import { convertEntry } from './convertEntry';
import {
  type ArgumentTarget,
  createEntry,
  createFields,
  findInitialSet,
  type ParameterEntry,
  type ParameterField,
} from './parameterFields';

type CommandArguments = Record<string, CommandArgument>;

export interface ParameterRowState {
  field: ParameterField;
  entry: ParameterEntry;
  /** Present only after a failed `submit`. */
  errorMessage?: string;
}

export interface ParameterFormState {
  setNames: string[];
  selectedSetName: string | undefined;
  rows: ParameterRowState[];
  /** The checked parameters of the selected set that have a valid value so far. */
  validArguments: CommandArguments;
  selectSet: (name: string) => void;
  changeEntry: (parameterName: string, entry: ParameterEntry) => void;
  /** Returns the arguments, or shows the errors and returns `null`. */
  submit: () => CommandArguments | null;
  reset: () => void;
}

const NO_ARGUMENTS: CommandArguments = {};

/** Holds the state of a ParameterForm. Only parameters of one set are ever submitted together. */
export function useParameterForm(
  metadata: CommandMetadata,
  initialArguments = NO_ARGUMENTS,
  target: ArgumentTarget = 'script',
): ParameterFormState {
  const [setName, setSetName] = useState<string>();
  const [editedEntries, setEditedEntries] = useState<ReadonlyMap<string, ParameterEntry>>(new Map());
  const [showsErrors, setShowsErrors] = useState(false);

  const parameterSet =
    metadata.parameterSets.find(({ name }) => name === setName) ??
    findInitialSet(metadata, Object.keys(initialArguments));
  const initialRows = useMemo(() => {
    const argumentsByName = new Map(Object.entries(initialArguments));
    return createFields(metadata, parameterSet, target).map((field) => ({
      field,
      entry: createEntry(field, argumentsByName.get(field.parameter.name)),
    }));
  }, [metadata, parameterSet, target, initialArguments]);

  const results = initialRows.map(({ field, entry: initialEntry }) => {
    const editedEntry = editedEntries.get(field.parameter.name) ?? initialEntry;
    // The entry may have been unchecked in another set, where the parameter is optional.
    const entry = editedEntry.isChecked || field.canOmit ? editedEntry : { ...editedEntry, isChecked: true };
    return { field, entry, result: entry.isChecked ? convertEntry(field, entry) : undefined };
  });
  const validArguments = Object.fromEntries(
    results.flatMap(({ field, result }) => (result?.argument ? [[field.parameter.name, result.argument]] : [])),
  );

  return {
    setNames: metadata.parameterSets.map(({ name }) => name),
    selectedSetName: parameterSet?.name,
    rows: results.map(({ field, entry, result }) => ({
      field,
      entry,
      errorMessage: showsErrors ? result?.errorMessage : undefined,
    })),
    validArguments,
    selectSet: (name) => {
      setSetName(name);
      setShowsErrors(false);
    },
    changeEntry: useCallback((parameterName, entry) => {
      setEditedEntries((entries) => new Map(entries).set(parameterName, entry));
    }, []),
    submit: () => {
      const hasErrors = results.some(({ result }) => result?.errorMessage !== undefined);
      setShowsErrors(hasErrors);
      return hasErrors ? null : validArguments;
    },
    reset: () => {
      setSetName(undefined);
      setEditedEntries(new Map());
      setShowsErrors(false);
    },
  };
}
