package testutil

import (
	"testing"

	"coachline.app/backend/api"
)

// BuildListing returns a valid ListingInput body for a car, with overrides applied.
func (c *Client) BuildListing(t *testing.T, overrides ...JSON) JSON {
	t.Helper()
	return applyOverrides(JSON{
		"kind": "car", "title": "Restored coupé", "make": "Porsche", "model": "911 T", "year": 1973,
		"price": "89000", "currency": "EUR", "photoKeys": []string{c.UploadPhoto(t)},
	}, overrides)
}

// CreateListing publishes a listing, unless overrides set another state.
func (c *Client) CreateListing(t *testing.T, overrides ...JSON) api.Listing {
	t.Helper()
	return Decode[api.Listing](t, c.Post(t, "/listings", c.BuildListing(t, overrides...)))
}

// SetListingState changes the state of listing.
func (c *Client) SetListingState(t *testing.T, listing api.Listing, state string) {
	t.Helper()
	c.Patch(t, BuildPath("listings", listing.ID), JSON{"state": state}).RequireSuccess(t)
}

// StartConversation asks the seller about listing.
func (c *Client) StartConversation(t *testing.T, listing api.Listing) api.Conversation {
	t.Helper()
	return Decode[api.Conversation](t, c.Post(t, "/conversations", JSON{"listingId": listing.ID, "text": "Is it still available?"}))
}

// SendMessage adds text to conversation.
func (c *Client) SendMessage(t *testing.T, conversation api.Conversation, text string) api.Message {
	t.Helper()
	return Decode[api.Message](t, c.Post(t, BuildPath("conversations", conversation.ID, "messages"), JSON{"text": text}))
}
