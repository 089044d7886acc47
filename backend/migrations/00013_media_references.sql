-- +goose Up
-- Every foreign key to media_files, with the record's owner and its other readers.
CREATE VIEW media_references (media_key, owner_id, vehicle_id, audience) AS
    SELECT media_key, owner_id, vehicle_id, 'grantees'
    FROM vehicle_photos JOIN vehicles ON vehicles.id = vehicle_id
UNION ALL
    SELECT media_key, owner_id, vehicle_id, 'grantees'
    FROM documents JOIN vehicles ON vehicles.id = vehicle_id
UNION ALL
    SELECT media_key, seller_id, NULL::uuid,
        CASE WHEN state IN ('active', 'reserved') THEN 'public' ELSE 'none' END
    FROM listing_photos JOIN listings ON listings.id = listing_id
UNION ALL
    SELECT media_key, user_id, NULL::uuid, CASE WHEN status = 'verified' THEN 'public' ELSE 'moderators' END
    FROM portfolio_items JOIN pro_profiles ON pro_profiles.id = pro_id
UNION ALL
    SELECT poster_key, user_id, NULL::uuid, CASE WHEN status = 'verified' THEN 'public' ELSE 'moderators' END
    FROM portfolio_items JOIN pro_profiles ON pro_profiles.id = pro_id
    WHERE poster_key IS NOT NULL
UNION ALL
    SELECT registration_document_key, user_id, NULL::uuid, 'moderators' FROM pro_profiles;

-- +goose Down
DROP VIEW media_references;
