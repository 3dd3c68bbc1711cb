/** The server violated MS-PSRP or exceeded a limit. The message never quotes a payload, which may hold a secret. */
export class PsrpProtocolError extends Error {}
