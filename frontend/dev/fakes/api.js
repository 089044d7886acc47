import { AxiosError } from "axios";
import { omit } from "es-toolkit";

import { applyPatchBody } from "../../services/writeQueue/applyOperations";

const LIST_PATH_PATTERN = /(s|portfolio|history|map|geo)$/;

/** Returns the error that a stub throws to answer with problem details. */
export const createProblem = (status, problem) =>
	Object.assign(new AxiosError(problem.code), { response: { status, data: problem } });

export const createNetworkError = () =>
	new AxiosError("Network Error", AxiosError.ERR_NETWORK);

/**
 * Returns an in-memory store behind the API's routes. It stores records and holds no rules.
 *
 * @param {Record<string, object | object[]>} data Resources and lists by path.
 * @param {Record<string, (body: object) => object>} recordBuilders Complete new records, by collection name.
 */
export const createFakeApi = (data, recordBuilders) => {
	const requests = [];
	const stubs = new Map();

	const getList = path => {
		const [, resource] = /^\/me\/(reminders|valuations)$/.exec(path) ?? [];
		return resource
			? getList("/vehicles").flatMap(({ id }) => getList(`/vehicles/${id}/${resource}`))
			: (data[path] ?? []);
	};

	const readPage = (path, { cursor = 0, limit = 20 }) => {
		const end = Number(cursor) + limit;
		return {
			items: getList(path).slice(Number(cursor), end),
			nextCursor: end < getList(path).length ? String(end) : null,
		};
	};

	const createRecord = (path, body) => {
		const [, vehicleId] = /^\/vehicles\/([^/]+)\//.exec(path) ?? [];
		const buildRecord = recordBuilders[path.split("/").pop()];
		if (!buildRecord) return null;
		if (!getList(path).some(({ id }) => id === body.id))
			data[path] = [buildRecord({ vehicleId, ...body }), ...getList(path)];
		return getList(path).find(({ id }) => id === body.id);
	};

	const accessRecord = ({ method, path, body }) => {
		const [, listPath, recordId] = /^(.*)\/([^/]+)$/.exec(path);
		const record =
			data[path] ?? [getList(listPath)].flat().find(({ id }) => id === recordId);
		if (!record) throw createProblem(404, { code: "not_found" });
		if (method === "PATCH")
			Object.assign(record, applyPatchBody(record, omit(body, ["editedAt", "sentAt"])));
		if (method === "DELETE")
			data[listPath] = getList(listPath).filter(other => other !== record);
		return record;
	};

	const handleRequest = request => {
		const { method, path, params, body } = request;
		if (path === "/media") return { mediaKey: `upload-${requests.length}.jpg` };
		if (["POST", "PUT"].includes(method)) return createRecord(path, body);
		const isList =
			Array.isArray(data[path]) || (!data[path] && LIST_PATH_PATTERN.test(path));
		return method === "GET" && isList ? readPage(path, params) : accessRecord(request);
	};

	return {
		data,

		/** The axios adapter. */
		httpAdapter: async config => {
			const request = {
				method: config.method.toUpperCase(),
				path: config.url,
				params: config.params,
				body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
				config,
			};
			requests.push(request);
			const handle =
				stubs.get(`${request.method} ${request.path}`) ?? stubs.get("*") ?? handleRequest;
			return {
				status: 200,
				data: JSON.stringify((await handle(request, handleRequest)) ?? null),
				config,
			};
		},

		/** Answers `route`, such as "POST /media" or "*", with `handle(request, handleWithStore)`. Without `handle`, it removes the stub. */
		stubRoute: (route, handle) => stubs.set(route, handle),

		listRequests: route =>
			requests.filter(({ method, path }) => `${method} ${path}` === route),
	};
};
