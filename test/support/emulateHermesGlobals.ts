import { TextDecoder } from 'expo/src/winter/TextDecoder';

/** What Node has, and neither Hermes nor React Native nor Expo provides. */
const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['Atomics', 'BroadcastChannel', 'Buffer', 'crypto', 'FinalizationRegistry', 'Iterator']],
  [globalThis, ['MessageChannel', 'SharedArrayBuffer', 'WebAssembly']],
  [AbortSignal, ['abort']],
  [AbortSignal.prototype, ['reason', 'throwIfAborted']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

// Libraries detect these while loading, so a test imports this module before any other.
for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
// Expo's TextDecoder supports UTF-8 only. @exodus/bytes selects other code paths where HermesInternal exists.
Object.assign(globalThis, { TextDecoder, HermesInternal: {} });
