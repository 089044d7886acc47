/**
 * @typedef {object} PushGateway
 * @property {() => Promise<void>} register Starts delivery for the current session.
 * @property {(handler: (event: import("../services/api/schema").RealtimeEvent) => void) => () => void} onReceive
 *   Calls `handler` with each event until the returned function is called.
 */

/**
 * There is no push vendor, so events arrive over the app's WebSocket while the app runs.
 *
 * @returns {PushGateway}
 */
export const createPushGateway = realtime => ({
	register: async () => realtime.connect(),
	onReceive: handler => realtime.subscribe(handler),
});
