/** Major version of the link protocol. */
export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 8765;

export const CONNECT_TIMEOUT_MS = 5000;
/** A socket that closes unopened within this time was refused; socket errors carry no usable cause. */
export const REFUSAL_WINDOW_MS = 1000;
export const APPROVAL_TIMEOUT_MS = 60_000;
export const HEARTBEAT_INTERVAL_MS = 500;
export const HEARTBEAT_TIMEOUT_MS = 3000;
export const RECONNECT_INTERVAL_MS = 2000;
export const RECONNECT_TIMEOUT_MS = 30_000;
export const SCRIPT_TIMEOUT_MS = 10_000;
