import { createRealtimeClient } from "./realtime";
import { createFakeSockets } from "../dev/fakes/socket";

const connectClient = () => {
	const fake = createFakeSockets();
	const client = createRealtimeClient({
		url: "wss://api.example.com/ws",
		token: "secret",
		createSocket: fake.createSocket,
	});
	client.connect();
	return { client, ...fake };
};

it("sends the token in a message and not in the URL", () => {
	const { sockets } = connectClient();

	sockets[0].onopen();

	expect(sockets[0]).toMatchObject({
		url: "wss://api.example.com/ws",
		sentMessages: [{ type: "authenticate", token: "secret" }],
	});
});

it("doubles the delay between reconnects", () => {
	jest.spyOn(Math, "random").mockReturnValue(1);
	const { sockets } = connectClient();

	const delays = [1, 2, 3].map(() => {
		const closedAt = Date.now();
		sockets.at(-1).onclose();
		jest.advanceTimersToNextTimer();
		return Date.now() - closedAt;
	});

	expect(delays).toEqual([1000, 2000, 4000]);
});

it("subscribes to the watched listings again after a reconnect", () => {
	const { client, sockets, emitEvent } = connectClient();
	client.watchListings(["listing-1"]);
	sockets[0].onclose();
	jest.advanceTimersToNextTimer();

	emitEvent({ type: "ready" });

	expect(sockets[1].sentMessages).toEqual([
		{ type: "subscribe", listingIds: ["listing-1"] },
	]);
});

it("does not reconnect after disconnect", () => {
	const { client, sockets } = connectClient();
	sockets[0].onclose();

	client.disconnect();
	jest.runAllTimers();

	expect(sockets).toHaveLength(1);
});
