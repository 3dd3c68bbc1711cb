import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto` global. @noble/curves probes it while loading and silently turns off scalar blinding without
// it, so each entry point imports this module first.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
