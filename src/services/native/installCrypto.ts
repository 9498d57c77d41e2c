import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no global crypto. @noble/curves probes it once at import and disables blinding if it is
// absent, so an entry point imports this module first.
Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
