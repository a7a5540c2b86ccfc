export const BRIDGE_PATH = '/bridge';

/** The socket library's native calls, which the page passes on as JSON. Its events come back the same way. */
export const BRIDGE_METHODS = ['connect', 'write', 'setNoDelay', 'end', 'destroy', 'abort'] as const;

export type BridgeCall = [method: (typeof BRIDGE_METHODS)[number], id: number, ...rest: unknown[]];
