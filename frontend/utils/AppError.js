/** A failure with a stable `code` that the locales translate under `errors`. */
export class AppError extends Error {
	/**
	 * @param {string} code
	 * @param {object} [details]
	 * @param {number} [details.status] The HTTP status, if the server responded.
	 * @param {object} [details.params] Values for the translated message.
	 * @param {import("../services/api/schema").FieldError[]} [details.fieldErrors]
	 */
	constructor(code, { status, params = {}, fieldErrors = [] } = {}) {
		super(code);
		this.name = "AppError";
		this.code = code;
		this.status = status;
		this.params = params;
		this.fieldErrors = fieldErrors;
	}
}

export const isConnectionError = error => ["network", "timeout"].includes(error?.code);

export const isNotFoundError = error => error?.status === 404;

/** Whether the same request can succeed later. */
export const isTransientError = error =>
	isConnectionError(error) || [408, 429].includes(error.status) || error.status >= 500;
