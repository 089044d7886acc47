package testutil

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
)

// CreateGuest returns a Client without a session.
func (s *Server) CreateGuest() *Client {
	return &Client{server: s}
}

// CreateOwner returns a Client for a new user who has completed onboarding.
func (s *Server) CreateOwner(t *testing.T) *Client {
	t.Helper()
	session, err := s.Services.Auth.CreateSession(t.Context(), strings.ToLower(rand.Text())+"@example.com")
	require.NoError(t, err)
	client := &Client{Token: session.Token, server: s}
	client.User = Decode[api.User](t, client.Patch(t, "/me", JSON{"displayName": "Owner " + rand.Text(), "country": "NL"}))
	return client
}

// BuildVehicle returns a valid VehicleCreate body with overrides applied.
func BuildVehicle(overrides ...JSON) JSON {
	return lo.Assign(JSON{
		"year": 1973, "make": "Porsche", "model": "911 T", "mileage": 99500, "mileageUnit": "km",
		"transmission": "manual", "condition": "good",
	}, lo.Assign(overrides...))
}

// CreateVehicle adds a vehicle to the client's garage.
func (c *Client) CreateVehicle(t *testing.T, overrides ...JSON) api.Vehicle {
	t.Helper()
	return Decode[api.Vehicle](t, c.Post(t, "/vehicles", BuildVehicle(overrides...)))
}
