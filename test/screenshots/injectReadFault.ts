interface ReadFault {
  keyPrefix: string;
  fault: 'loading' | 'error' | 'corrupt';
}

/** Runs in the page. Reads of the keys that start with `keyPrefix` never settle, throw, or return invalid JSON. */
export function injectReadFault({ keyPrefix, fault }: ReadFault): void {
  const readValue = Reflect.get(IDBObjectStore.prototype, 'get');
  IDBObjectStore.prototype.get = function (key) {
    if (typeof key !== 'string' || !key.startsWith(keyPrefix)) return readValue.call(this, key);
    if (fault === 'error') throw new Error(`Simulated read failure of ${key}`);
    if (fault === 'loading') return {} as IDBRequest;
    return Object.defineProperty(readValue.call(this, key), 'result', { value: '{' });
  };
}
