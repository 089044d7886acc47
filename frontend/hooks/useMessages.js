import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";

import { useApiQuery, useApiWriter, usePagedQuery } from "./useApi";
import { useUserScope } from "../context/SessionContext";

/** Returns the conversation, still without an id, that a first message about `listing` creates. */
const buildUnstartedConversation = listing => ({
	listing: { ...listing, coverKey: listing.photoKeys[0] },
	peerId: listing.seller.id,
	peerName: listing.seller.name,
	canSend: true,
});

export const useConversations = () =>
	usePagedQuery({ key: ["conversations", "inbox"], path: "/conversations" });

/** Reads `conversationId`, or the user's conversation as a buyer of `listingId`. */
export const useConversation = ({ conversationId, listingId }) => {
	const listingQuery = useApiQuery({
		key: ["conversations", "listing"],
		path: `/listings/${listingId}`,
		enabled: !conversationId,
		gcTime: 0,
	});
	const listing = listingQuery.data;
	const id = conversationId ?? listing?.conversationId;
	const unstarted = listing && { ...buildUnstartedConversation(listing), id };
	const conversationQuery = useApiQuery({
		key: ["conversations", "detail"],
		path: `/conversations/${id}`,
		enabled: Boolean(id),
		placeholderData: unstarted,
	});
	return id ? conversationQuery : { ...listingQuery, data: unstarted };
};

export const useMessages = conversationId => {
	const query = usePagedQuery({
		key: ["conversations", "messages"],
		path: `/conversations/${conversationId}/messages`,
		enabled: Boolean(conversationId),
	});
	return conversationId ? query : { data: [] };
};

/**
 * Returns the messages that the server has not confirmed, newest first, and a function that
 * sends or resends one. A failed message outlives the screen.
 *
 * @param {(conversation: object) => void} onStarted Called when a message creates the conversation.
 */
export const useOutbox = (conversation, onStarted) => {
	const { api } = useUserScope();
	const queryClient = useQueryClient();
	const mutationKey = ["outbox", conversation.listing.id, conversation.peerId];

	const { mutate } = useMutation({
		mutationKey,
		gcTime: Infinity,
		// Messages in one scope are sent one after another, which keeps their order.
		scope: { id: mutationKey.join() },
		mutationFn: ({ id, text }) =>
			conversation.id
				? api.post(`/conversations/${conversation.id}/messages`, { id, text })
				: api.post("/conversations", { id, text, listingId: conversation.listing.id }),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: ["conversations"] }),
	});
	const attempts = useMutationState({
		filters: { mutationKey },
		select: ({ state }) => ({
			id: state.variables?.id,
			text: state.variables?.text,
			status: state.status,
			error: state.error,
		}),
	});

	return {
		unsentMessages: uniqBy([...attempts].reverse(), ({ id }) => id).filter(({ status }) =>
			["pending", "error"].includes(status),
		),
		sendMessage: message =>
			mutate(message, { onSuccess: conversation.id ? undefined : onStarted }),
	};
};

export const useBlocks = () => usePagedQuery({ key: ["blocks"], path: "/me/blocks" });

export const useConversationWriter = () => {
	const writer = useApiWriter("conversations", "blocks", "counts");
	return {
		markRead: conversationId => writer.post(`/conversations/${conversationId}/read`),
		blockUser: userId => writer.put(`/me/blocks/${userId}`),
		unblockUser: userId => writer.delete(`/me/blocks/${userId}`),
	};
};
