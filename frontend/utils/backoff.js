const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that clients do not retry in step. */
export const computeBackoffMs = retryCount =>
	Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
