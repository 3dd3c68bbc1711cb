import type { Server } from '../storage/serverSchema';
import type { ServerFormValues } from './serverFormSchema';
import { getServerFields, isSameAccount } from './serverFormValues';

/** The password or key of the server that the form edits or duplicates. */
export interface StoredSecret {
  server: Server;
  value: string;
}

export function usesPrivateKey(values: ServerFormValues): boolean {
  return values.protocol === 'ssh' && values.authMethod === 'key';
}

/** Returns the secret that the user entered, else the stored one, which another account does not inherit. */
export function selectSecret(values: ServerFormValues, storedSecret: StoredSecret | null): string | null {
  const enteredSecret = usesPrivateKey(values) ? values.privateKey : values.password;
  if (enteredSecret) return enteredSecret;
  return storedSecret && isSameAccount(storedSecret.server, getServerFields(values)) ? storedSecret.value : null;
}

/** A generated key exists nowhere else, so it cannot be asked for again. */
export function mustRememberSecret(values: ServerFormValues): boolean {
  return usesPrivateKey(values) && values.isKeyGenerated;
}

export function shouldRememberSecret(values: ServerFormValues): boolean {
  return values.shouldRemember || mustRememberSecret(values);
}
