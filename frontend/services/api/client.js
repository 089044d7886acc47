import { create as createAxios, isAxiosError } from "axios";
import { debounce, isNil, omitBy } from "es-toolkit";

import { REQUEST_TIMEOUT_MS } from "../../constants";
import { AppError } from "../../utils/AppError";

const UPLOAD_STALL_TIMEOUT_MS = 60_000;

const convertError = error => {
	if (!isAxiosError(error)) return error;
	if (!error.response)
		return new AppError(error.code === "ERR_NETWORK" ? "network" : "timeout");

	/** @type {Partial<import("./schema").Problem>} */
	const problem = error.response.data ?? {};
	return new AppError(problem.code ?? "unavailable", {
		status: error.response.status,
		params: problem.params,
		fieldErrors: problem.errors,
	});
};

/**
 * Returns the HTTP client. Its methods resolve with the response body and reject with an AppError.
 *
 * @param {object} options
 * @param {string | null} options.token
 * @param {() => void} options.onUnauthorized Called when the server refuses `token`.
 * @param {import("axios").AxiosAdapter} [options.httpAdapter]
 */
export const createApiClient = ({
	apiUrl,
	token,
	onUnauthorized,
	fileStore,
	httpAdapter = "xhr",
}) => {
	const http = createAxios({
		baseURL: apiUrl,
		timeout: REQUEST_TIMEOUT_MS,
		adapter: httpAdapter,
		// Arrays repeat their name: brand=a&brand=b.
		paramsSerializer: { indexes: null },
	});

	const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};

	const sendRequest = async ({ params = {}, ...request }) => {
		try {
			const response = await http.request({
				...request,
				params: omitBy(params, value => isNil(value) || value === ""),
				headers: authHeaders,
			});
			return response.data;
		} catch (error) {
			if (error.response?.status === 401 && token) onUnauthorized();
			throw convertError(error);
		}
	};

	/** Posts `file` as the multipart part "file". `onProgress` receives a fraction from 0 to 1. */
	const uploadFile = async (url, file, { params, onProgress } = {}) => {
		const data = new FormData();
		data.append("file", await fileStore.buildFormPart(file));
		// Android applies `timeout` to the whole call, so abort only when progress stops.
		const abortController = new AbortController();
		const restartStallTimer = debounce(
			() => abortController.abort(),
			UPLOAD_STALL_TIMEOUT_MS,
		);
		restartStallTimer();
		return sendRequest({
			method: "post",
			url,
			params,
			data,
			timeout: 0,
			signal: abortController.signal,
			onUploadProgress: event => {
				restartStallTimer();
				onProgress?.(event.progress ?? 0);
			},
		}).finally(restartStallTimer.cancel);
	};

	return {
		get: (url, params) => sendRequest({ method: "get", url, params }),
		post: (url, data) => sendRequest({ method: "post", url, data }),
		put: (url, data) => sendRequest({ method: "put", url, data }),
		patch: (url, data) => sendRequest({ method: "patch", url, data }),
		delete: url => sendRequest({ method: "delete", url }),
		uploadFile,
		authHeaders,
		buildUrl: (url, params) => http.getUri({ url, params }),
		/** Saves the response to `path` in the file store and resolves with its URI. */
		downloadFile: (url, path, { params, onProgress } = {}) =>
			fileStore
				.downloadFile(http.getUri({ url, params }), path, {
					headers: authHeaders,
					onProgress,
				})
				.catch(() => {
					throw new AppError("download_failed");
				}),
	};
};
