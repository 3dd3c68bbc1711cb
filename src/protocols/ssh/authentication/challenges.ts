import { SshProtocolError } from '../SshError';
import type { SshMessage } from '../SshMessage';

export interface ChallengePrompt {
  text: string;
  isEchoed: boolean;
}

/** The questions of one keyboard-interactive round. The texts are untrusted. */
export interface Challenge {
  name: string;
  instruction: string;
  prompts: ChallengePrompt[];
}

const MAX_PROMPT_COUNT = 16;
const MAX_PASSWORD_PROMPT_LENGTH = 256;
/** Such as `Password:`, `nina@host's password:`, `LDAP Password:` and `Password for nina@CORP.EXAMPLE:`. */
const PASSWORD_PROMPT_PATTERN = /^(?:.+'s |(?:enter )?(?:your )?(?:ldap |unix |domain )?)password(?: for .+)? ?:?$/i;
const ONE_TIME_CODE_PATTERN = /\b(?:one.time|[ht]?otp|token|passcode|code|s\/key)\b/i;

/** RFC 4256 section 3.2. */
export function decodeChallenge(message: SshMessage): Challenge {
  const name = message.readText();
  const instruction = message.readText();
  message.readString(); // Language tag
  const promptCount = message.readUint32();
  if (promptCount > MAX_PROMPT_COUNT) {
    throw new SshProtocolError(`promptCount ${promptCount} exceeds MAX_PROMPT_COUNT ${MAX_PROMPT_COUNT}`);
  }
  const prompts = Array.from({ length: promptCount }, () => ({
    text: message.readText(),
    isEchoed: message.readBoolean(),
  }));
  return { name, instruction, prompts };
}

/**
 * Returns the index of the prompt that plainly asks for the account's password, or -1. Any other wording goes to the
 * user, because it may ask for a one-time code or a new password.
 */
export function findPasswordPromptIndex({ name, instruction, prompts }: Challenge): number {
  if (prompts.length === 1 && ONE_TIME_CODE_PATTERN.test(`${name} ${instruction}`)) return -1;
  return prompts.findIndex(
    ({ text, isEchoed }) =>
      !isEchoed &&
      text.length <= MAX_PASSWORD_PROMPT_LENGTH &&
      PASSWORD_PROMPT_PATTERN.test(text.trim()) &&
      !ONE_TIME_CODE_PATTERN.test(text),
  );
}
