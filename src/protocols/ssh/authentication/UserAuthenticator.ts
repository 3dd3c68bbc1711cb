import { concatBytes } from '@noble/hashes/utils.js';

import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { encodeBoolean, encodeMessage, encodeString, encodeUint32 } from '../encoding';
import { encodePublicKey, getKeyType, type PrivateKey } from '../keys/PrivateKey';
import { MessageType } from '../MessageType';
import { createSignatureBlob, listSignatureAlgorithms } from '../signatures';
import { SshProtocolError } from '../SshError';
import type { SshMessage } from '../SshMessage';
import type { SshTransport } from '../transport/SshTransport';
import { AuthenticationError, type RefusalReason } from './AuthenticationError';
import { decodeChallenge, findPasswordPromptIndex, type Challenge } from './challenges';
import { decodeServerSignatureAlgorithms } from './extensionInfo';

export interface AuthenticationOptions {
  username: string;
  /** Sent at most once, because repeated failures lock a domain account. */
  password?: string;
  privateKey?: PrivateKey;
  onBanner(text: string): void;
  /** Resolves with one answer a prompt, or rejects to cancel. */
  askUser(challenge: Challenge): Promise<string[]>;
}

type MessageTransport = Pick<SshTransport, 'receiveMessage' | 'sendMessage' | 'waitWhileOpen'>;

type Outcome = { status: 'succeeded' } | { status: 'partial' | 'failed'; serverMethods: string[] };

/** Keyboard-interactive precedes password, because only it can carry a PAM stack that also asks for a code. */
const METHODS = ['publickey', 'keyboard-interactive', 'password'] as const;
type Method = (typeof METHODS)[number];

const MAX_STEP_COUNT = 16;
const SERVICE_NAME = 'ssh-userauth';
const PASSWORD_CHALLENGE: Challenge = { name: '', instruction: '', prompts: [{ text: 'Password', isEchoed: false }] };

/** User authentication of RFC 4252 and RFC 4256. It follows the server's method lists and never retries a refusal. */
export class UserAuthenticator {
  private unsentPassword: string | undefined;
  private isServiceAccepted = false;
  private serverSignatureAlgorithms: string[] = [];
  /** What a failure of the current attempt means. `null` while the attempt has presented no credential. */
  private refusalReason: RefusalReason | null = null;

  constructor(
    private readonly transport: MessageTransport,
    private readonly sessionId: Uint8Array,
    private readonly options: AuthenticationOptions,
  ) {
    this.unsentPassword = options.password;
  }

  /** Rejects with an AuthenticationError when the server refuses. */
  async authenticate(): Promise<void> {
    // The first request does not wait for SERVICE_ACCEPT, and a key is tried without asking for the method list.
    this.transport.sendMessage(encodeMessage(MessageType.SERVICE_REQUEST, encodeString(SERVICE_NAME)));
    let method: Method | 'none' = this.options.privateKey ? 'publickey' : 'none';
    const unusableMethods = new Set<string>(this.options.privateKey ? [] : ['publickey']);

    for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
      this.refusalReason = null;
      const outcome = await this.attemptMethod(method);
      if (outcome.status === 'succeeded') return;

      const { status, serverMethods } = outcome;
      // A server that requires another method first has not examined the key, which stays usable.
      const isKeyPremature = stepCount === 0 && !serverMethods.includes('publickey');
      if (status === 'failed' && !isKeyPremature) {
        if (this.refusalReason) throw new AuthenticationError(this.refusalReason, serverMethods);
        // Windows lists keyboard-interactive and then fails it without a question.
        unusableMethods.add(method);
      }
      const nextMethod = METHODS.find((name) => serverMethods.includes(name) && !unusableMethods.has(name));
      if (!nextMethod) throw new AuthenticationError('noUsableMethod', serverMethods);
      method = nextMethod;
    }
    throw new SshProtocolError(`Authentication exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`);
  }

  private async attemptMethod(method: Method | 'none'): Promise<Outcome> {
    const { privateKey } = this.options;
    if (method === 'publickey' && privateKey) return this.attemptPublicKey(privateKey);
    if (method === 'keyboard-interactive') return this.attemptKeyboardInteractive();
    if (method === 'password') return this.attemptPassword();
    return decodeOutcome(await this.exchangeMessage(this.encodeRequest('none')));
  }

  private async attemptPublicKey(key: PrivateKey): Promise<Outcome> {
    this.refusalReason = 'keyRefused';
    const encodeKeyRequest = (algorithm: string, isSigned: boolean): Uint8Array => {
      const fields = [encodeBoolean(isSigned), encodeString(algorithm), encodeString(encodePublicKey(key))];
      return this.encodeRequest('publickey', ...fields);
    };

    let outcome: Outcome = { status: 'failed', serverMethods: [] };
    for (const algorithm of await this.selectSignatureAlgorithms(key)) {
      // An RSA signature takes up to two seconds on Hermes, so the server first confirms the key and the algorithm.
      if (key.kind === 'rsa') {
        const reply = await this.exchangeMessage(encodeKeyRequest(algorithm, false));
        if (reply.type !== MessageType.USERAUTH_PK_OK) {
          outcome = decodeOutcome(reply.assertType(MessageType.USERAUTH_FAILURE));
          continue;
        }
        await yieldToEventLoop();
      }
      const request = encodeKeyRequest(algorithm, true);
      const signature = createSignatureBlob(key, algorithm, concatBytes(encodeString(this.sessionId), request));
      return decodeOutcome(await this.exchangeMessage(concatBytes(request, encodeString(signature))));
    }
    return outcome;
  }

  /** RFC 8332 section 3.3: a request with an algorithm that the server lacks counts as a failed attempt. */
  private async selectSignatureAlgorithms(key: PrivateKey): Promise<string[]> {
    const algorithms = listSignatureAlgorithms(getKeyType(key));
    if (algorithms.length === 1) return algorithms;
    // EXT_INFO is optional, and precedes SERVICE_ACCEPT.
    await this.waitForService();
    const listedAlgorithms = algorithms.filter((algorithm) => this.serverSignatureAlgorithms.includes(algorithm));
    return listedAlgorithms.length > 0 ? listedAlgorithms : algorithms;
  }

  private async attemptPassword(): Promise<Outcome> {
    const [password = ''] = await this.answerChallenge(PASSWORD_CHALLENGE);
    this.refusalReason = 'passwordRefused';
    const reply = await this.exchangeMessage(
      this.encodeRequest('password', encodeBoolean(false), encodeString(password)),
    );
    if (reply.type === MessageType.USERAUTH_PASSWD_CHANGEREQ) throw new AuthenticationError('passwordExpired', []);
    return decodeOutcome(reply);
  }

  private async attemptKeyboardInteractive(): Promise<Outcome> {
    let reply = await this.exchangeMessage(
      this.encodeRequest('keyboard-interactive', encodeString(''), encodeString('')),
    );
    for (let roundCount = 0; reply.type === MessageType.USERAUTH_INFO_REQUEST; roundCount += 1) {
      if (roundCount === MAX_STEP_COUNT)
        throw new SshProtocolError(`Challenges exceed MAX_STEP_COUNT ${MAX_STEP_COUNT}`);
      const answers = await this.answerChallenge(decodeChallenge(reply));
      reply = await this.exchangeMessage(
        encodeMessage(MessageType.USERAUTH_INFO_RESPONSE, encodeUint32(answers.length), ...answers.map(encodeString)),
      );
    }
    return decodeOutcome(reply);
  }

  /** The saved password answers the first prompt that plainly asks for it. The user answers every other prompt. */
  private async answerChallenge(challenge: Challenge): Promise<string[]> {
    const password = this.unsentPassword;
    const passwordIndex = password === undefined ? -1 : findPasswordPromptIndex(challenge);
    const prompts = challenge.prompts.filter((_, index) => index !== passwordIndex);
    let answers: string[] = [];
    if (prompts.length > 0) {
      answers = await this.transport.waitWhileOpen(this.options.askUser({ ...challenge, prompts }));
      this.refusalReason = 'answersRefused';
    } else {
      // RFC 4256 section 3.2: the texts are displayed even without a prompt.
      for (const text of [challenge.name, challenge.instruction]) if (text !== '') this.options.onBanner(text);
    }
    if (password === undefined || passwordIndex < 0) return answers;
    this.unsentPassword = undefined;
    this.refusalReason ??= 'passwordRefused';
    return [...answers.slice(0, passwordIndex), password, ...answers.slice(passwordIndex)];
  }

  private encodeRequest(method: string, ...fields: Uint8Array[]): Uint8Array {
    const header = [this.options.username, 'ssh-connection', method].map(encodeString);
    return encodeMessage(MessageType.USERAUTH_REQUEST, ...header, ...fields);
  }

  private async exchangeMessage(request: Uint8Array): Promise<SshMessage> {
    this.transport.sendMessage(request);
    await this.waitForService();
    return this.receiveReply();
  }

  private async waitForService(): Promise<void> {
    if (this.isServiceAccepted) return;
    (await this.receiveReply()).assertType(MessageType.SERVICE_ACCEPT);
    this.isServiceAccepted = true;
  }

  /** Handles the messages that the server may send ahead of a reply. */
  private async receiveReply(): Promise<SshMessage> {
    for (;;) {
      const message = await this.transport.receiveMessage();
      if (message.type === MessageType.USERAUTH_BANNER) {
        this.options.onBanner(message.readText());
      } else if (message.type === MessageType.EXT_INFO) {
        this.serverSignatureAlgorithms = decodeServerSignatureAlgorithms(message);
      } else {
        return message;
      }
    }
  }
}

function decodeOutcome(reply: SshMessage): Outcome {
  if (reply.type === MessageType.USERAUTH_SUCCESS) return { status: 'succeeded' };
  const serverMethods = reply.assertType(MessageType.USERAUTH_FAILURE).readNameList();
  return { status: reply.readBoolean() ? 'partial' : 'failed', serverMethods };
}
