// Algorithm negotiation, RFC 4253 section 7.1.
import { randomBytes } from '@noble/hashes/utils.js';

import { encodeBoolean, encodeMessage, encodeNameList, encodeUint32 } from '../encoding';
import { MessageType } from '../MessageType';
import { listSignatureAlgorithms, SIGNATURE_ALGORITHMS } from '../signatures';
import { SshError } from '../SshError';
import type { SshMessage } from '../SshMessage';
import { KEY_EXCHANGE_METHODS, type KeyExchangeMethod } from './keyExchangeMethods';
import { CIPHER_ALGORITHMS, MAC_ALGORITHMS, type CipherAlgorithm, type MacAlgorithm } from './packetCiphers';

export interface ClientPreferences {
  /** The type of the trusted host key, so that a server with several keys presents that one. */
  hostKeyType?: string;
  isCompressionEnabled: boolean;
  isStrict: boolean;
}

export interface ServerProposal {
  /** The whole SSH_MSG_KEXINIT, which the exchange hash covers. */
  payload: Uint8Array;
  keyExchangeNames: string[];
  hostKeyNames: string[];
  outgoingCipherNames: string[];
  incomingCipherNames: string[];
  outgoingMacNames: string[];
  incomingMacNames: string[];
  outgoingCompressionNames: string[];
  incomingCompressionNames: string[];
  isGuessSent: boolean;
}

export interface DirectionAlgorithms {
  cipher: CipherAlgorithm;
  /** `null` for GCM, which authenticates by itself. */
  mac: MacAlgorithm | null;
}

export interface NegotiatedAlgorithms {
  keyExchange: KeyExchangeMethod;
  hostKeyAlgorithm: string;
  outgoing: DirectionAlgorithms;
  incoming: DirectionAlgorithms;
  isIncomingCompressed: boolean;
  /** The server's next packet rests on a wrong guess, and must be ignored. */
  isGuessWrong: boolean;
}

const DELAYED_ZLIB = 'zlib@openssh.com';
/** Listed among the key exchange methods, to request EXT_INFO (RFC 8308 section 2.1) and strict key exchange. */
const FIRST_EXCHANGE_INDICATORS = ['ext-info-c', 'kex-strict-c-v00@openssh.com'];

function listHostKeyAlgorithms({ hostKeyType = '' }: ClientPreferences): string[] {
  return [...new Set([...listSignatureAlgorithms(hostKeyType), ...SIGNATURE_ALGORITHMS])];
}

/** Without strict key exchange, encrypt-then-MAC is open to prefix truncation (CVE-2023-48795). */
function listMacAlgorithms({ isStrict }: ClientPreferences): MacAlgorithm[] {
  return MAC_ALGORITHMS.filter((mac) => isStrict || !mac.isEncryptThenMac);
}

function listIncomingCompressionNames({ isCompressionEnabled }: ClientPreferences): string[] {
  return isCompressionEnabled ? [DELAYED_ZLIB, 'none'] : ['none'];
}

function getName(algorithm: string | { name: string }): string {
  return typeof algorithm === 'string' ? algorithm : algorithm.name;
}

export function encodeClientProposal(preferences: ClientPreferences, isFirstExchange: boolean): Uint8Array {
  const cipherNames = CIPHER_ALGORITHMS.map(getName);
  const macNames = listMacAlgorithms(preferences).map(getName);
  const nameLists = [
    [...KEY_EXCHANGE_METHODS.map(getName), ...(isFirstExchange ? FIRST_EXCHANGE_INDICATORS : [])],
    listHostKeyAlgorithms(preferences),
    cipherNames,
    cipherNames,
    macNames,
    macNames,
    ['none'],
    listIncomingCompressionNames(preferences),
    [], // Languages
    [],
  ];
  const cookie = randomBytes(16);
  const firstKexPacketFollows = encodeBoolean(false);
  const reserved = encodeUint32(0);
  return encodeMessage(MessageType.KEXINIT, cookie, ...nameLists.map(encodeNameList), firstKexPacketFollows, reserved);
}

export function decodeServerProposal(message: SshMessage): ServerProposal {
  message.readBytes(16); // Cookie
  const nameLists = {
    keyExchangeNames: message.readNameList(),
    hostKeyNames: message.readNameList(),
    outgoingCipherNames: message.readNameList(),
    incomingCipherNames: message.readNameList(),
    outgoingMacNames: message.readNameList(),
    incomingMacNames: message.readNameList(),
    outgoingCompressionNames: message.readNameList(),
    incomingCompressionNames: message.readNameList(),
  };
  message.readString(); // Languages
  message.readString();
  return { payload: message.bytes, ...nameLists, isGuessSent: message.readBoolean() };
}

export function isStrictProposal(proposal: ServerProposal): boolean {
  return proposal.keyExchangeNames.includes('kex-strict-s-v00@openssh.com');
}

function selectAlgorithm<Algorithm extends string | { name: string }>(
  clientAlgorithms: readonly Algorithm[],
  serverNames: string[],
): Algorithm {
  const algorithm = clientAlgorithms.find((candidate) => serverNames.includes(getName(candidate)));
  if (algorithm !== undefined) return algorithm;
  throw new SshError('noCommonAlgorithm', `The server offers none of ${clientAlgorithms.map(getName).join(', ')}`, {
    serverText: serverNames.filter((name) => !/^(kex-strict|ext-info)-/.test(name)).join(', '),
  });
}

export function negotiateAlgorithms(preferences: ClientPreferences, server: ServerProposal): NegotiatedAlgorithms {
  function selectDirection(cipherNames: string[], macNames: string[]): DirectionAlgorithms {
    const cipher = selectAlgorithm(CIPHER_ALGORITHMS, cipherNames);
    return { cipher, mac: cipher.mode === 'gcm' ? null : selectAlgorithm(listMacAlgorithms(preferences), macNames) };
  }
  const hostKeyAlgorithms = listHostKeyAlgorithms(preferences);
  const arePreferencesEqual =
    server.keyExchangeNames[0] === KEY_EXCHANGE_METHODS[0]?.name && server.hostKeyNames[0] === hostKeyAlgorithms[0];
  // The client never compresses, so the server must accept that.
  selectAlgorithm(['none'], server.outgoingCompressionNames);
  return {
    keyExchange: selectAlgorithm(KEY_EXCHANGE_METHODS, server.keyExchangeNames),
    hostKeyAlgorithm: selectAlgorithm(hostKeyAlgorithms, server.hostKeyNames),
    outgoing: selectDirection(server.outgoingCipherNames, server.outgoingMacNames),
    incoming: selectDirection(server.incomingCipherNames, server.incomingMacNames),
    isIncomingCompressed:
      selectAlgorithm(listIncomingCompressionNames(preferences), server.incomingCompressionNames) === DELAYED_ZLIB,
    isGuessWrong: server.isGuessSent && !arePreferencesEqual,
  };
}
