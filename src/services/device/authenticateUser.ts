import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { AuthenticationResult } from '../AppServices';

export async function authenticateUser(): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage: 'Unlock Poshdeck' });
  return success ? 'authenticated' : 'refused';
}
