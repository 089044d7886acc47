// Package seed fills an empty development database through the services.
package seed

import (
	"bytes"
	"context"
	"embed"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/goccy/go-yaml"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/dev/fake"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/controller"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/moderation"
)

// Files holds the seed data. texts.json has every seeded text in four languages.
//
//go:embed artwork *.yaml texts.json
var Files embed.FS

// seeder panics on any error through lo.Must, which rolls its transaction back.
type seeder struct {
	*controller.Controller
	tx    *gorm.DB
	texts map[string]map[api.Language]string
	// age is subtracted from the services' clock, to backdate records.
	age               time.Duration
	sharedArtworkKeys map[string]string

	owner       model.User
	moderator   model.User
	enthusiasts []model.User
	workshops   []workshop
}

// FillIfEmpty seeds db in one transaction, unless it has a user.
func FillIfEmpty(ctx context.Context, cfg config.Config, db *gorm.DB) error {
	userCount, err := database.CountRows(db.Model(&model.User{}), "users")
	if err != nil || userCount > 0 {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		s := &seeder{texts: loadFile[map[string]map[api.Language]string]("texts.json"), sharedArtworkKeys: map[string]string{}}
		s.tx = tx.Session(&gorm.Session{NowFunc: func() time.Time { return db.NowFunc().Add(-s.age) }})
		// Nothing runs this queue, so seeding sends no mail.
		server, err := app.New(cfg, app.Dependencies{DB: s.tx, Queue: fake.NewQueue()})
		if err != nil {
			return err
		}
		s.Controller = server.Services

		s.createUsers(ctx)
		s.createWorkshops(ctx)
		s.createGarage(ctx)
		s.createRecalls()
		s.createMarket(ctx)
		return nil
	})
}

func (s *seeder) createUsers(ctx context.Context) {
	s.owner = s.createUser(ctx, "owner", "Alex Hartley", api.LanguageEn, "NL")
	s.moderator = s.createUser(ctx, "moderator", "Robin Claes", api.LanguageEn, "BE")
	lo.Must0(moderation.GrantModerator(s.tx, s.moderator.Email))
	s.moderator.Role = api.RoleModerator
	s.enthusiasts = []model.User{
		s.createUser(ctx, "buyer", "Sam Whitlock", api.LanguageEn, "GB"),
		s.createUser(ctx, "femke", "Femke de Graaf", api.LanguageNl, "NL"),
		s.createUser(ctx, "lucien", "Lucien Perrot", api.LanguageFr, "FR"),
		s.createUser(ctx, "katrin", "Katrin Vogler", api.LanguageDe, "DE"),
	}
}

func (s *seeder) createUser(ctx context.Context, mailbox, displayName string, language api.Language, country string) model.User {
	userID := lo.Must(s.Auth.CreateSession(ctx, mailbox+fake.TestLoginSuffix)).User.ID
	lo.Must(s.Account.UpdateUser(ctx, userID, api.UserPatch{DisplayName: &displayName, Language: &language, Country: &country}))
	return lo.Must(auth.FindUser(s.tx, userID))
}

func (s *seeder) uploadArtwork(ctx context.Context, user model.User, name string) string {
	content := lo.Must(Files.ReadFile("artwork/" + name))
	return lo.Must(s.Media.StoreFile(ctx, user.ID, io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))).MediaKey
}

// shareArtwork uploads each public picture once, and makes user its uploader so that
// user may reference it next.
func (s *seeder) shareArtwork(ctx context.Context, user model.User, name string) string {
	if s.sharedArtworkKeys[name] == "" {
		s.sharedArtworkKeys[name] = s.uploadArtwork(ctx, user, name)
	}
	key := s.sharedArtworkKeys[name]
	lo.Must0(s.tx.Model(&model.MediaFile{Key: key}).Update("uploader_id", user.ID).Error)
	return key
}

func loadFile[T any](name string) T {
	var content T
	lo.Must0(json.Unmarshal(lo.Must(yaml.YAMLToJSON(lo.Must(Files.ReadFile(name)))), &content), fmt.Sprint("parse ", name))
	return content
}

func getRelativeDate(dayOffset int) api.CalendarDate {
	return api.CalendarDate{Time: time.Now().UTC().AddDate(0, 0, dayOffset).Truncate(24 * time.Hour)}
}
