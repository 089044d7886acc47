package main

import (
	"encoding/json"
	"log/slog"
	"net/http"

	"github.com/rs/cors"

	"coachline.app/backend/dev/fake"
	"coachline.app/backend/dev/seed"
)

// addDevRoutes adds the mail listing, the translator stand-in's texts, and CORS for the
// browser preview.
func addDevRoutes(apiHandler http.Handler, mailer *fake.Mailer) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		encoder := json.NewEncoder(writer)
		encoder.SetIndent("", "  ")
		if err := encoder.Encode(mailer.ListMessages(request.URL.Query().Get("to"))); err != nil {
			slog.Warn("write mail listing", "error", err)
		}
	})
	mux.HandleFunc("GET /dev/translations", func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFileFS(writer, request, seed.Files, "texts.json")
	})
	return cors.AllowAll().Handler(mux)
}
