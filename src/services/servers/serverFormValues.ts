import type { Server } from '../storage/serverSchema';
import type { Settings } from '../storage/settingsSchema';
import { parseHostInput } from './parseHostInput';
import type { ServerFormValues } from './serverFormSchema';

export const DEFAULT_COMPUTER_NAME = 'localhost';
export const DEFAULT_GATEWAY_PATH = '/pswa';

/** The fields of a Server that the form sets. */
export type ServerFields = Omit<
  Server,
  'id' | 'createdAt' | 'secretRef' | 'lastConnectedAt' | 'trustedHostKey' | 'startMethod'
>;

function getDefaultPort(protocol: Server['protocol'], settings: Settings): string {
  return String(protocol === 'ssh' ? settings.defaultSshPort : settings.defaultGatewayPort);
}

export function createFormValues(settings: Settings, server?: Server): ServerFormValues {
  return {
    protocol: server?.protocol ?? 'ssh',
    name: server?.name ?? '',
    host: server?.host ?? '',
    port: server ? String(server.port) : getDefaultPort('ssh', settings),
    username: server?.username ?? '',
    group: server?.group ?? '',
    authMethod: server?.authMethod ?? 'password',
    password: '',
    privateKey: null,
    isKeyGenerated: false,
    shouldRemember: !server || server.secretRef !== undefined,
    jumpServerId: server?.jumpServerId ?? null,
    computerName: server?.computerName ?? DEFAULT_COMPUTER_NAME,
    gatewayPath: server?.gatewayPath ?? DEFAULT_GATEWAY_PATH,
    configurationName: server?.configurationName ?? '',
  };
}

/** A port that is still the previous protocol's default follows the protocol. */
export function applyProtocol(
  values: ServerFormValues,
  protocol: Server['protocol'],
  settings: Settings,
): ServerFormValues {
  const isDefaultPort = values.port === getDefaultPort(values.protocol, settings);
  return { ...values, protocol, port: isDefaultPort ? getDefaultPort(protocol, settings) : values.port };
}

/** Moves the parts of an address in the host field into their own fields. */
export function applyHostInput(values: ServerFormValues, settings: Settings): ServerFormValues {
  const parts = parseHostInput(values.host);
  const base = applyProtocol(values, parts.protocol ?? values.protocol, settings);
  return {
    ...base,
    host: parts.host,
    port: parts.port ?? base.port,
    username: parts.username ?? base.username,
    gatewayPath: parts.gatewayPath ?? base.gatewayPath,
  };
}

/** Every optional field is present, so that merging the result into a saved server clears the other protocol's. */
export function getServerFields(values: ServerFormValues): ServerFields {
  const isSsh = values.protocol === 'ssh';
  const gatewayPath = (values.gatewayPath.trim() || DEFAULT_GATEWAY_PATH).replace(/^\/?/, '/');
  return {
    protocol: values.protocol,
    name: values.name.trim(),
    host: values.host.trim(),
    port: Number(values.port),
    username: values.username.trim(),
    group: values.group.trim() || undefined,
    authMethod: isSsh ? values.authMethod : 'password',
    jumpServerId: isSsh ? (values.jumpServerId ?? undefined) : undefined,
    computerName: isSsh ? undefined : values.computerName.trim() || DEFAULT_COMPUTER_NAME,
    gatewayPath: isSsh ? undefined : gatewayPath,
    configurationName: isSsh ? undefined : values.configurationName.trim() || undefined,
  };
}

/** A trusted host key applies only while this holds. */
export function isSameEndpoint(first: ServerFields, second: ServerFields): boolean {
  return (
    first.protocol === second.protocol &&
    first.host.toLowerCase() === second.host.toLowerCase() &&
    first.port === second.port
  );
}

/** A stored secret is sent only while this holds. A gateway passes the password on to `computerName`. */
export function isSameAccount(first: ServerFields, second: ServerFields): boolean {
  return (
    isSameEndpoint(first, second) &&
    first.username === second.username &&
    first.authMethod === second.authMethod &&
    (first.computerName ?? DEFAULT_COMPUTER_NAME) === (second.computerName ?? DEFAULT_COMPUTER_NAME)
  );
}
