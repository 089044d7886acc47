package moderation

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/model"
)

const mailExcerptLength = 300

var reportKeyset = database.Keyset[api.Report]{
	Columns:   []string{"created_at", "id"},
	Ascending: true,
	GetValues: func(row api.Report) []any { return []any{row.CreatedAt, row.ID} },
}

// CreateReport queues content that reporterID can read, with a copy of its text.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, body api.ReportCreate) error {
	db := s.DB.WithContext(ctx)
	authorID, text, err := findReportedContent(db, reporterID, body)
	if err != nil {
		return err
	}
	if authorID == reporterID {
		return apperror.New(apperror.Forbidden, "forbidden", "a user cannot report their own content")
	}
	return database.WrapError(db.Clauses(database.IgnoreConflict).Create(&model.Report{
		ID: uuid.New(), TargetType: body.TargetType, TargetID: body.TargetID, ReporterID: reporterID, AuthorID: authorID,
		Reason: strings.TrimSpace(body.Reason), ContentText: strings.TrimSpace(text), State: model.ReportOpen,
	}).Error, "create report")
}

// ListReports returns the open reports that moderator may decide, oldest first.
func (s *Service) ListReports(ctx context.Context, moderator model.User, request database.PageRequest) (api.ReportPage, error) {
	if err := requireModerator(moderator); err != nil {
		return api.ReportPage{}, err
	}
	page, err := reportKeyset.FindPage(s.DB.WithContext(ctx).Table("reports").
		Select(`*,
			(SELECT display_name FROM users WHERE id = author_id) AS author_name,
			(SELECT display_name FROM users WHERE id = reporter_id) AS reporter_name`).
		Where("state = 'open' AND ? NOT IN (author_id, reporter_id)", moderator.ID), request)
	return api.ReportPage{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// DecideReport resolves reportID, and mails the decision and reason to author and reporter.
func (s *Service) DecideReport(ctx context.Context, moderator model.User, reportID uuid.UUID, body api.ReportDecision) error {
	if err := requireModerator(moderator); err != nil {
		return err
	}
	return job.TransactWithMail(ctx, s.DB, s.Queue, func(tx *gorm.DB, outbox *job.Outbox) error {
		report, err := database.FindOne[model.Report](tx.Clauses(database.ForUpdate).Where("id = ?", reportID), "report")
		switch {
		case err != nil:
			return err
		case moderator.ID == report.AuthorID || moderator.ID == report.ReporterID:
			return newOwnCaseError()
		case report.State != model.ReportOpen:
			return newCaseChangedError()
		}

		reason := strings.TrimSpace(body.Reason)
		report.State, report.Decision, report.DecisionReason = model.ReportResolved, &body.Decision, &reason
		template := reportDismissedMail
		if body.Decision == api.ReportOutcomeUphold {
			template = reportUpheldMail
			if err := s.removeReportedContent(tx, report); err != nil {
				return err
			}
		}
		values := map[string]string{"excerpt": lo.Substring(report.ContentText, 0, mailExcerptLength), "reason": reason}
		for _, userID := range []uuid.UUID{report.AuthorID, report.ReporterID} {
			if err := addUserMail(tx, outbox, userID, template, values); err != nil {
				return err
			}
		}
		return database.UpdateRow(tx, &report, "report")
	})
}
