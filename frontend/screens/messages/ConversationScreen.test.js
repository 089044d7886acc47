import { screen } from "@testing-library/react-native";

import { createNetworkError } from "../../dev/fakes/api";
import { fillFields, press } from "../../test/actions";
import { buildConversation, buildListing, buildMessage } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const MESSAGES_PATH = "/conversations/conversation-1/messages";

const openConversation = async (conversation, stubs) => {
	const app = await renderScreen("Inbox", {
		data: { "/conversations": [buildConversation(conversation)] },
		stubs,
	});
	await press(/Katrin/);
	return app;
};

const sendText = async text => {
	await fillFields({ "Write a message": text });
	await press("Send");
};

it("starts a conversation with the first message about a listing", async () => {
	const { getLastRequest } = await renderScreen("ListingDetail", {
		params: { listingId: "listing-1" },
		data: { "/listings": [buildListing()] },
	});
	await press("Contact seller");

	await sendText("Is it still for sale?");

	expect(getLastRequest("POST /conversations").body).toMatchObject({
		listingId: "listing-1",
		text: "Is it still for sale?",
	});
});

it("marks unread messages as read", async () => {
	const { api } = await openConversation({ unreadCount: 2 });

	expect(api.listRequests("POST /conversations/conversation-1/read")).toHaveLength(1);
});

it("shows a reply as it arrives", async () => {
	const { api, emitEvent } = await openConversation();
	api.data[MESSAGES_PATH] = [
		buildMessage({ senderId: "user-2", text: "Saturday suits me." }),
	];

	await emitEvent({ type: "conversation.changed", id: "conversation-1" });

	expect(screen.getByText("Saturday suits me.")).toBeOnTheScreen();
});

it("shows a message as sending until the server answers", async () => {
	await openConversation({}, { [`POST ${MESSAGES_PATH}`]: () => new Promise(() => {}) });

	await sendText("Hello");

	expect(screen.getByText("Sending…")).toBeOnTheScreen();
});

it("retries a failed message under the same id", async () => {
	const { api } = await openConversation(
		{},
		{ [`POST ${MESSAGES_PATH}`]: () => Promise.reject(createNetworkError()) },
	);
	await sendText("Hello");
	api.stubRoute(`POST ${MESSAGES_PATH}`);

	await press("Retry");

	const [firstAttempt, secondAttempt] = api.listRequests(`POST ${MESSAGES_PATH}`);
	expect(secondAttempt.body).toEqual(firstAttempt.body);
	expect(screen.queryByText(/Not sent/)).not.toBeOnTheScreen();
});

it("blocks the other person", async () => {
	const { api } = await openConversation();
	await press("Options for Katrin");

	await press("Block");

	expect(api.listRequests("PUT /me/blocks/user-2")).toHaveLength(1);
});

it("replaces the composer when messages are blocked", async () => {
	await openConversation({ canSend: false });

	expect(
		screen.getByText("Messages are blocked in this conversation."),
	).toBeOnTheScreen();
	expect(screen.queryByLabelText("Write a message")).not.toBeOnTheScreen();
});

it("unblocks a person from the list of blocks", async () => {
	const { api } = await renderScreen("BlockedUsers", {
		data: { "/me/blocks": [{ id: "user-2", userId: "user-2", displayName: "Katrin" }] },
	});

	await press("Unblock");

	expect(api.data["/me/blocks"]).toEqual([]);
});
