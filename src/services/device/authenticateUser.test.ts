import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticateUser } from './authenticateUser';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('is unavailable on a phone without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticateUser()).toBe('unavailable');
});

it('accepts the passcode on a phone without biometrics', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticateUser()).toBe('authenticated');
});

it('treats a lockout as a refusal, which keeps the app locked', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });

  expect(await authenticateUser()).toBe('refused');
});
