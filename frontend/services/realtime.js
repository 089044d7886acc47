import { computeBackoffMs } from "../utils/backoff";

const MAX_LISTING_COUNT = 200;

/** Returns the WebSocket client, which reconnects with backoff until `disconnect`. */
export const createRealtimeClient = ({
	url,
	token,
	createSocket = socketUrl => new WebSocket(socketUrl),
}) => {
	const handlers = new Set();
	const listingWatches = new Set();
	let socket = null;
	let isReady = false;
	let retryCount = 0;
	let retryTimer;

	const sendSubscription = () => {
		const listingIds = [...new Set([...listingWatches].reverse().flat())].slice(
			0,
			MAX_LISTING_COUNT,
		);
		if (isReady) socket.send(JSON.stringify({ type: "subscribe", listingIds }));
	};

	/** @param {import("./api/schema").RealtimeEvent} event */
	const dispatchEvent = event => {
		if (event.type === "ready") {
			isReady = true;
			retryCount = 0;
			sendSubscription();
		}
		handlers.forEach(handler => handler(event));
	};

	const disconnect = () => {
		clearTimeout(retryTimer);
		if (socket) {
			socket.onopen = socket.onmessage = socket.onclose = null;
			socket.close();
		}
		socket = null;
		isReady = false;
	};

	const connect = () => {
		if (socket) return;
		clearTimeout(retryTimer);
		socket = createSocket(url);
		// The token travels in a message, because URLs end up in proxy logs.
		socket.onopen = () =>
			socket.send(JSON.stringify({ type: "authenticate", token: token ?? undefined }));
		socket.onmessage = message => dispatchEvent(JSON.parse(message.data));
		socket.onclose = () => {
			disconnect();
			retryTimer = setTimeout(connect, computeBackoffMs(retryCount++));
		};
	};

	return {
		connect,
		disconnect,
		isConnected: () => isReady,

		/** Calls `handler` with each event until the returned function is called. */
		subscribe: handler => {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},

		/** Requests the events of `listingIds` until the returned function is called. */
		watchListings: listingIds => {
			listingWatches.add(listingIds);
			sendSubscription();
			return () => {
				listingWatches.delete(listingIds);
			};
		},
	};
};
