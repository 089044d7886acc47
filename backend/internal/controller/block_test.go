package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func TestBlockUser_StopsMessagesBothWays(t *testing.T) {
	t.Parallel()
	_, buyer, seller, conversation := startServerWithConversation(t)

	seller.Put(t, testutil.BuildPath("me/blocks", buyer.User.ID), nil).RequireSuccess(t)

	for _, sender := range []*testutil.Client{buyer, seller} {
		response := sender.Post(t, testutil.BuildPath("conversations", conversation.ID, "messages"), testutil.JSON{"text": "Hello"})
		response.AssertProblem(t, http.StatusForbidden, "messages_blocked")
	}
}

func TestBlockUser_StopsConversationAboutAnotherListing(t *testing.T) {
	t.Parallel()
	_, buyer, seller, _ := startServerWithConversation(t)
	seller.Put(t, testutil.BuildPath("me/blocks", buyer.User.ID), nil).RequireSuccess(t)

	response := buyer.Post(t, "/conversations", testutil.JSON{"listingId": seller.CreateListing(t).ID, "text": "Hello"})

	response.AssertProblem(t, http.StatusForbidden, "messages_blocked")
	assert.Len(t, seller.ListIDs(t, "/conversations"), 1)
}

func TestUnblockUser_WorksForBlockerOnly(t *testing.T) {
	t.Parallel()
	_, buyer, seller, conversation := startServerWithConversation(t)
	seller.Put(t, testutil.BuildPath("me/blocks", buyer.User.ID), nil).RequireSuccess(t)

	buyer.Delete(t, testutil.BuildPath("me/blocks", seller.User.ID)).RequireSuccess(t)
	assert.Equal(t, buyer.User.ID, testutil.Decode[api.BlockPage](t, seller.Get(t, "/me/blocks")).Items[0].UserID)

	seller.Delete(t, testutil.BuildPath("me/blocks", buyer.User.ID)).RequireSuccess(t)
	assert.True(t, reloadConversation(t, buyer, conversation).CanSend)
}
