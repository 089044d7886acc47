/** Returns a WebSocket factory whose sockets open, receive and close on demand. */
export const createFakeSockets = () => {
	const sockets = [];
	return {
		sockets,
		createSocket: url => {
			const socket = {
				url,
				sentMessages: [],
				isClosed: false,
				send: text => socket.sentMessages.push(JSON.parse(text)),
				close: () => (socket.isClosed = true),
			};
			sockets.push(socket);
			return socket;
		},
		emitEvent: event => sockets.at(-1).onmessage({ data: JSON.stringify(event) }),
	};
};
