/** A primitive without a JavaScript counterpart, such as `Version` or `SS` (a secure string). */
export interface ClixmlPrimitive {
  kind: 'primitive';
  tagName: string;
  text: string;
}

export interface ClixmlObject {
  kind: 'object';
  /** From the most derived type to the least. */
  typeNames?: string[];
  displayText?: string;
  /** The underlying value of an enum or of an extended primitive. */
  baseValue?: ClixmlValue;
  items?: ClixmlValue[];
  entries?: [key: ClixmlValue, value: ClixmlValue][];
  /** `<Props>` */
  adaptedProperties?: Map<string, ClixmlValue>;
  /** `<MS>` */
  extendedProperties?: Map<string, ClixmlValue>;
}

export type ClixmlValue = null | string | number | boolean | ClixmlPrimitive | ClixmlObject;

export function createPrimitive(tagName: string, text: string): ClixmlPrimitive {
  return { kind: 'primitive', tagName, text };
}

export function createObject(properties: Record<string, ClixmlValue>): ClixmlObject {
  return { kind: 'object', extendedProperties: new Map(Object.entries(properties)) };
}

export function createList(items: ClixmlValue[]): ClixmlObject {
  return { kind: 'object', typeNames: ['System.Collections.ArrayList', 'System.Object'], items };
}

export function createHashtable(entries: [ClixmlValue, ClixmlValue][]): ClixmlObject {
  return { kind: 'object', typeNames: ['System.Collections.Hashtable', 'System.Object'], entries };
}

export function createEnum(typeName: string, value: number): ClixmlObject {
  const typeNames = [typeName, 'System.Enum', 'System.ValueType', 'System.Object'];
  return { kind: 'object', typeNames, displayText: String(value), baseValue: value };
}

function getObject(value: ClixmlValue | undefined): ClixmlObject | null {
  return typeof value === 'object' && value?.kind === 'object' ? value : null;
}

/** Reads a property, or the entry of a dictionary. A missing member is `null`, as it is in PowerShell. */
export function getMember(value: ClixmlValue | undefined, name: string): ClixmlValue {
  const object = getObject(value);
  return (
    object?.extendedProperties?.get(name) ??
    object?.adaptedProperties?.get(name) ??
    object?.entries?.find(([key]) => key === name)?.[1] ??
    null
  );
}

export function getItems(value: ClixmlValue | undefined): ClixmlValue[] {
  return getObject(value)?.items ?? [];
}

export function getText(value: ClixmlValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return String(value);
  if (value.kind === 'primitive') return value.text;
  return typeof value.baseValue === 'string' ? value.baseValue : (value.displayText ?? '');
}

/** Reads a number or an enum. */
export function getNumber(value: ClixmlValue | undefined): number | null {
  const baseValue = getObject(value)?.baseValue ?? value;
  return typeof baseValue === 'number' ? baseValue : null;
}
