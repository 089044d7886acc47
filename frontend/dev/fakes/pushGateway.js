/** Returns a PushGateway whose `emitEvent` calls the handlers on demand. */
export const createFakePushGateway = () => {
	const handlers = new Set();
	return {
		register: async () => {},
		onReceive: handler => {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},
		emitEvent: event => handlers.forEach(handler => handler(event)),
	};
};
