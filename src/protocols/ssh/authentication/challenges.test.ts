import { findPasswordPromptIndex } from './challenges';

function findIndex(text: string, { instruction = '', isEchoed = false } = {}) {
  return findPasswordPromptIndex({ name: '', instruction, prompts: [{ text, isEchoed }] });
}

it.each([
  'Password: ',
  'password',
  "nina@dc01's password: ",
  'Password for nina@CORP.EXAMPLE:',
  'LDAP Password: ',
  'Enter your password:',
])('recognizes %j as the password prompt', (text) => {
  expect(findIndex(text)).toBe(0);
});

it.each([
  'Verification code: ',
  "One-time password (OATH) for `nina': ",
  'OTP Password:',
  'Password for your token:',
  'Password & verification code: ',
  'Passcode or option (1-3): ',
  'New password: ',
  'Retype new password: ',
  'Second Factor: ',
])('leaves %j to the user', (text) => {
  expect(findIndex(text)).toBe(-1);
});

it('leaves a password prompt to the user when the instruction asks for a code', () => {
  expect(findIndex('Password: ', { instruction: 'otp-md5 499 dc1234' })).toBe(-1);
});

it('leaves an echoed prompt to the user', () => {
  expect(findIndex('Password: ', { isEchoed: true })).toBe(-1);
});
