import {
  createEnum,
  createObject,
  createPrimitive,
  getItems,
  getMember,
  getNumber,
  type ClixmlObject,
  type ClixmlValue,
} from './clixml/ClixmlValue';
import { PsrpProtocolError } from './PsrpProtocolError';

/** MS-PSRP 2.2.3.17 */
export const HostMethod = {
  SetShouldExit: 6,
  ReadLine: 11,
  ReadLineAsSecureString: 12,
  Write: 13,
  WriteWithColors: 14,
  WriteEmptyLine: 15,
  WriteLine: 16,
  WriteLineWithColors: 17,
  WriteErrorLine: 18,
  WriteDebugLine: 19,
  WriteProgress: 20,
  WriteVerboseLine: 21,
  WriteWarningLine: 22,
  Prompt: 23,
  PromptForCredential: 24,
  PromptForCredentialWithOptions: 25,
  PromptForChoice: 26,
  FillBuffer: 48,
  PromptForMultipleChoices: 56,
} as const;

export interface HostCall {
  /** The PSGuid of the pipeline or pool that made the call. */
  guid: string;
  callId: number;
  methodId: number;
  arguments: ClixmlValue[];
  /** The script blocks until such a call gets a response or its pipeline is stopped. */
  expectsResponse: boolean;
}

export type HostResponse = { returnValue: ClixmlValue } | { errorMessage: string };

const VOID_CALL_ID = -100;
const NOT_IMPLEMENTED_CATEGORY = 11;

export function decodeHostCall(guid: string, data: ClixmlValue): HostCall {
  const callId = getNumber(getMember(data, 'ci'));
  const methodId = getNumber(getMember(data, 'mi'));
  if (callId === null || methodId === null) throw new PsrpProtocolError('Host call lacks the property ci or mi');
  return {
    guid,
    callId,
    methodId,
    arguments: getItems(getMember(data, 'mp')),
    expectsResponse: callId !== VOID_CALL_ID,
  };
}

export function encodeHostResponse(call: HostCall, response: HostResponse): ClixmlObject {
  return createObject({
    ci: createPrimitive('I64', String(call.callId)),
    mi: createEnum('System.Management.Automation.Remoting.RemoteHostMethodId', call.methodId),
    ...('returnValue' in response ? { mr: response.returnValue } : { me: createErrorRecord(response.errorMessage) }),
  });
}

export function createCredential(userName: string, password: ClixmlValue): ClixmlObject {
  return {
    kind: 'object',
    typeNames: ['System.Management.Automation.PSCredential', 'System.Object'],
    adaptedProperties: new Map([
      ['UserName', userName],
      ['Password', password],
    ]),
  };
}

function createErrorRecord(message: string): ClixmlObject {
  return createObject({
    Exception: {
      kind: 'object',
      typeNames: ['System.Exception', 'System.Object'],
      adaptedProperties: new Map([['Message', message]]),
    },
    TargetObject: null,
    FullyQualifiedErrorId: 'HostMethodNotSupported',
    InvocationInfo: null,
    ErrorCategory_Category: NOT_IMPLEMENTED_CATEGORY,
    ErrorCategory_Activity: '',
    ErrorCategory_Reason: '',
    ErrorCategory_TargetName: '',
    ErrorCategory_TargetType: '',
    ErrorCategory_Message: message,
    SerializeExtendedInfo: false,
  });
}
