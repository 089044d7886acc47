import { AxiosError } from "axios";

import { createApiClient } from "./client";
import { createMemoryFileStore } from "../../dev/fakes/memoryFileStore";

const createClient = httpAdapter =>
	createApiClient({
		apiUrl: "https://api.example.com",
		token: "token",
		fileStore: createMemoryFileStore(),
		httpAdapter,
	});

it("reports a timeout after 15 s", async () => {
	const httpAdapter = jest
		.fn()
		.mockRejectedValue(new AxiosError("timeout", AxiosError.ECONNABORTED));

	await expect(createClient(httpAdapter).get("/me")).rejects.toMatchObject({
		code: "timeout",
	});
	expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

it("repeats the name of an array parameter", () => {
	expect(createClient().buildUrl("/pros", { brand: ["mg", "saab"] })).toBe(
		"https://api.example.com/pros?brand=mg&brand=saab",
	);
});

it("aborts an upload only when its progress stalls", async () => {
	const httpAdapter = jest.fn(() => new Promise(() => {}));
	createClient(httpAdapter).uploadFile("/media", { uri: "file:///video.mp4" });
	await jest.advanceTimersByTimeAsync(50_000);
	const [{ signal, onUploadProgress }] = httpAdapter.mock.lastCall;

	onUploadProgress({ progress: 0.1 });
	await jest.advanceTimersByTimeAsync(50_000);
	expect(signal.aborted).toBe(false);

	await jest.advanceTimersByTimeAsync(10_000);
	expect(signal.aborted).toBe(true);
});
