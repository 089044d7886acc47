import { createPushGateway } from "./pushGateway";
import { createFakeSockets } from "../dev/fakes/socket";
import { createRealtimeClient } from "../services/realtime";

it("delivers the socket's events until the handler is removed", async () => {
	const { createSocket, emitEvent } = createFakeSockets();
	const gateway = createPushGateway(
		createRealtimeClient({ url: "wss://api.example.com/ws", createSocket }),
	);
	const handler = jest.fn();
	const removeHandler = gateway.onReceive(handler);
	await gateway.register();

	emitEvent({ type: "entry.created" });
	removeHandler();
	emitEvent({ type: "entry.updated" });

	expect(handler.mock.calls).toEqual([[{ type: "entry.created" }]]);
});
