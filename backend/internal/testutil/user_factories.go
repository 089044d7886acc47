package testutil

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/service/moderation"
	"coachline.app/backend/internal/testutil/testmedia"
)

// CreateGuest returns a Client without a session.
func (s *Server) CreateGuest() *Client {
	return s.CreateClient("")
}

// CreateClient returns a Client that sends token.
func (s *Server) CreateClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// SignIn returns a Client with a new session of email.
func (s *Server) SignIn(t *testing.T, email string) *Client {
	t.Helper()
	session, err := s.Services.Auth.CreateSession(t.Context(), email)
	require.NoError(t, err)
	return &Client{User: session.User, Token: session.Token, server: s}
}

// CreateOwner returns a Client for a new user who has completed onboarding.
func (s *Server) CreateOwner(t *testing.T) *Client {
	t.Helper()
	client := s.SignIn(t, strings.ToLower(rand.Text())+"@example.com")
	client.User = Decode[api.User](t, client.Patch(t, "/me", JSON{"displayName": "Owner " + rand.Text(), "country": "NL"}))
	return client
}

// CreateModerator returns a Client for a new moderator.
func (s *Server) CreateModerator(t *testing.T) *Client {
	t.Helper()
	client := s.CreateOwner(t)
	require.NoError(t, moderation.GrantModerator(s.DB, client.User.Email))
	return client
}

// CreatePendingPro returns a Client for a new user whose application awaits a moderator.
func (s *Server) CreatePendingPro(t *testing.T, overrides ...JSON) *Client {
	t.Helper()
	client := s.CreateOwner(t)
	client.ProID = Decode[api.BusinessProfile](t, client.Post(t, "/me/pro", client.BuildApplication(t, overrides...))).ID
	return client
}

// CreateVerifiedPro returns a Client for a new verified PRO.
func (s *Server) CreateVerifiedPro(t *testing.T, overrides ...JSON) *Client {
	t.Helper()
	pro := s.CreatePendingPro(t, overrides...)
	s.CreateModerator(t).Post(t, BuildPath("moderation/verifications", pro.ProID), JSON{"decision": "approve"}).RequireSuccess(t)
	return pro
}

// SuspendPro upholds a new report about pro.
func (s *Server) SuspendPro(t *testing.T, pro *Client) {
	t.Helper()
	s.CreateOwner(t).CreateReport(t, "pro", pro.ProID)
	s.DecideReports(t, "uphold")
}

// DecideReports resolves every open report with decision.
func (s *Server) DecideReports(t *testing.T, decision string) {
	t.Helper()
	moderator := s.CreateModerator(t)
	for _, report := range Decode[api.ReportPage](t, moderator.Get(t, "/moderation/reports")).Items {
		moderator.Post(t, BuildPath("moderation/reports", report.ID), JSON{"decision": decision, "reason": "Checked against the terms"}).RequireSuccess(t)
	}
}

// BuildApplication returns a valid ProApplication body with overrides applied.
func (c *Client) BuildApplication(t *testing.T, overrides ...JSON) JSON {
	t.Helper()
	return applyOverrides(JSON{
		"businessName": "Garage Jansen", "specializations": []string{"restoration"}, "address": "Kanaalweg 1",
		"city": "Utrecht", "country": "NL", "location": JSON{"lat": 52.09, "lng": 5.12},
		"registrationDocumentKey": c.UploadFile(t, testmedia.BuildPDF()),
	}, overrides)
}

// CreateReport reports targetID.
func (c *Client) CreateReport(t *testing.T, targetType string, targetID uuid.UUID) {
	t.Helper()
	c.Post(t, "/reports", JSON{"targetType": targetType, "targetId": targetID, "reason": "Misleading"}).RequireSuccess(t)
}

// CreateReview reviews pro.
func (c *Client) CreateReview(t *testing.T, pro *Client, rating int) api.Review {
	t.Helper()
	return Decode[api.Review](t, c.Put(t, BuildPath("pros", pro.ProID, "review"), JSON{"rating": rating, "text": "Careful work"}))
}

// CreatePortfolioItem adds a new photo to the client's portfolio.
func (c *Client) CreatePortfolioItem(t *testing.T) api.PortfolioItem {
	t.Helper()
	return Decode[api.PortfolioItem](t, c.Post(t, "/me/pro/portfolio", JSON{"mediaKey": c.UploadPhoto(t)}))
}

// GetPro returns the public profile of pro.
func (c *Client) GetPro(t *testing.T, pro *Client) api.ProProfile {
	t.Helper()
	return Decode[api.ProProfile](t, c.Get(t, BuildPath("pros", pro.ProID)))
}

func applyOverrides(defaults JSON, overrides []JSON) JSON {
	return lo.Assign(defaults, lo.Assign(overrides...))
}
