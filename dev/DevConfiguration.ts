export interface LocalSshLogin {
  host: string;
  port: number;
  username: string;
  password: string;
  fingerprint: string;
}

export interface PreviewGatewayLogin {
  /** The name that the preview maps to `listenerPort`. */
  host: string;
  listenerPort: number;
  username: string;
  password: string;
}

/** What the local servers tell the browser preview. */
export interface DevConfiguration {
  /** Includes the proxy's token. */
  tcpProxyUrl: string;
  /** Absent when `pwsh` is not on the PATH. */
  localSsh?: LocalSshLogin;
  /** Absent when `pwsh` is not on the PATH. */
  mockGateway?: PreviewGatewayLogin;
}
