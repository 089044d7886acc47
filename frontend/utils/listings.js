export const isPublished = listing => ["active", "reserved"].includes(listing.state);
