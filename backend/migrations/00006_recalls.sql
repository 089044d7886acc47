-- +goose Up
CREATE TABLE recall_campaigns (
    campaign_number text PRIMARY KEY,
    report_date date,
    component text NOT NULL,
    summary text NOT NULL,
    consequence text NOT NULL,
    remedy text NOT NULL,
    is_equipment boolean NOT NULL
);
CREATE INDEX recall_campaigns_report_date ON recall_campaigns (report_date);

CREATE TABLE recall_models (
    -- The make in lower case, without accents, spaces or punctuation.
    make_key text NOT NULL,
    model text NOT NULL,
    year integer NOT NULL,
    campaign_number text NOT NULL REFERENCES recall_campaigns ON DELETE CASCADE,
    PRIMARY KEY (make_key, model, year, campaign_number)
);
CREATE INDEX recall_models_campaign ON recall_models (campaign_number);

-- +goose Down
DROP TABLE recall_models, recall_campaigns;
