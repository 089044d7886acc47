/** Returns the address of a test login. The dev server accepts it as a Google ID token. */
export const buildTestLogin = mailbox => `${mailbox}@coachline.test`;

export const SEEDED_MAILBOXES = ["owner", "pro", "buyer", "applicant", "moderator"];
