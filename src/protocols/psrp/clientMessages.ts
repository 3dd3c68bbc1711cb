import {
  createEnum,
  createHashtable,
  createList,
  createObject,
  createPrimitive,
  type ClixmlObject,
  type ClixmlValue,
} from './clixml/ClixmlValue';
import { MessageType, type ClientMessage } from './messages';

export interface PipelineCommand {
  /** A script, or with `isCommandName` the name of a command. */
  text: string;
  isCommandName?: boolean;
  useLocalScope?: boolean;
  /** `error` is `2>&1`, and `all` is `*>&1`. */
  mergedStreams?: 'error' | 'all';
  parameters?: Record<string, ClixmlValue>;
}

export interface PipelineRequest {
  commands: PipelineCommand[];
  /** The entry for `Get-History`. A pipeline without one leaves `$?` as it was. */
  historyText?: string;
}

/** ConsoleColor values that stand for the app's own text and background colours. */
export const DEFAULT_FOREGROUND_COLOR = 7;
export const DEFAULT_BACKGROUND_COLOR = 0;

/** PowerShell cuts a table at this many columns. The Console scrolls sideways, so it far exceeds the screen. */
export const BUFFER_WIDTH = 1024;
/** Scripts size rules and banners by the window. */
const WINDOW_WIDTH = 160;
const WINDOW_HEIGHT = 50;

const AUTOMATION = 'System.Management.Automation';
const UNKNOWN_APARTMENT_STATE = createEnum('System.Threading.ApartmentState', 2);
const ResultType = { None: 0, Output: 1, Error: 2 } as const;

export function createSessionCapability(): ClientMessage {
  return {
    type: MessageType.SessionCapability,
    data: createObject({
      protocolversion: createPrimitive('Version', '2.4'),
      PSVersion: createPrimitive('Version', '2.0'),
      SerializationVersion: createPrimitive('Version', '1.1.0.1'),
    }),
  };
}

export function createInitRunspacePool(): ClientMessage {
  // Without the client's PSVersionTable the server creates no remote debugger, and Enter-PSSession fails.
  const versionTable = createPrimitiveDictionary('PSVersion', createPrimitive('Version', '5.1'));
  return {
    type: MessageType.InitRunspacePool,
    data: createObject({
      MinRunspaces: 1,
      MaxRunspaces: 1,
      PSThreadOptions: createEnum(`${AUTOMATION}.Runspaces.PSThreadOptions`, 0),
      ApartmentState: UNKNOWN_APARTMENT_STATE,
      HostInfo: createObject({ _hostDefaultData: createHostDefaultData(), ...createHostFlags(false) }),
      ApplicationArguments: createPrimitiveDictionary('PSVersionTable', versionTable),
    }),
  };
}

export function createCreatePipeline({ commands, historyText }: PipelineRequest): ClientMessage {
  return {
    type: MessageType.CreatePipeline,
    data: createObject({
      NoInput: true,
      ApartmentState: UNKNOWN_APARTMENT_STATE,
      RemoteStreamOptions: createEnum(`${AUTOMATION}.RemoteStreamOptions`, 0),
      AddToHistory: historyText !== undefined,
      HostInfo: createObject(createHostFlags(true)),
      PowerShell: createObject({
        Cmds: createList(commands.map(createCommand)),
        IsNested: false,
        History: historyText ?? null,
        RedirectShellErrorOutputPipe: false,
      }),
      IsNested: false,
    }),
  };
}

function createCommand(command: PipelineCommand): ClixmlObject {
  const createResultType = (value: number): ClixmlObject =>
    createEnum(`${AUTOMATION}.Runspaces.PipelineResultTypes`, value);
  const errorTarget = createResultType(command.mergedStreams ? ResultType.Output : ResultType.None);
  const recordTarget = createResultType(command.mergedStreams === 'all' ? ResultType.Output : ResultType.None);
  return createObject({
    Cmd: command.text,
    IsScript: !command.isCommandName,
    UseLocalScope: command.useLocalScope ?? null,
    MergeMyResult: createResultType(command.mergedStreams ? ResultType.Error : ResultType.None),
    MergeToResult: errorTarget,
    MergePreviousResults: createResultType(ResultType.None),
    MergeError: errorTarget,
    MergeWarning: recordTarget,
    MergeVerbose: recordTarget,
    MergeDebug: recordTarget,
    MergeInformation: recordTarget,
    Args: createList(Object.entries(command.parameters ?? {}).map(([N, V]) => createObject({ N, V }))),
  });
}

function createPrimitiveDictionary(key: string, value: ClixmlValue): ClixmlObject {
  const typeNames = [`${AUTOMATION}.PSPrimitiveDictionary`, 'System.Collections.Hashtable', 'System.Object'];
  return { kind: 'object', typeNames, entries: [[key, value]] };
}

function createHostFlags(usesPoolHost: boolean): Record<string, boolean> {
  return {
    _isHostNull: usesPoolHost,
    _isHostUINull: usesPoolHost,
    _isHostRawUINull: usesPoolHost,
    _useRunspaceHost: usesPoolHost,
  };
}

/** MS-PSRP 2.2.3.14: each value is keyed by its index. */
function createHostDefaultData(): ClixmlObject {
  const createSize = (width: number): ClixmlObject =>
    createObject({ T: `${AUTOMATION}.Host.Size`, V: createObject({ width, height: WINDOW_HEIGHT }) });
  const origin = createObject({ T: `${AUTOMATION}.Host.Coordinates`, V: createObject({ x: 0, y: 0 }) });
  const values = Object.values({
    foregroundColor: createObject({ T: 'System.ConsoleColor', V: DEFAULT_FOREGROUND_COLOR }),
    backgroundColor: createObject({ T: 'System.ConsoleColor', V: DEFAULT_BACKGROUND_COLOR }),
    cursorPosition: origin,
    windowPosition: origin,
    cursorSize: createObject({ T: 'System.Int32', V: 25 }),
    bufferSize: createSize(BUFFER_WIDTH),
    windowSize: createSize(WINDOW_WIDTH),
    maxWindowSize: createSize(WINDOW_WIDTH),
    maxPhysicalWindowSize: createSize(WINDOW_WIDTH),
    windowTitle: createObject({ T: 'System.String', V: 'Poshdeck' }),
  });
  return createObject({ data: createHashtable(values.map((value, index) => [index, value])) });
}
