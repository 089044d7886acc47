import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { buildTestLogin } from "../../dev/testLogins";

export const PHOTO_PATH = "assets/garage.jpg";
export const PDF_PATH = "../backend/dev/seed/artwork/invoice.pdf";

/** Returns `prefix` with a suffix that no other test uses. */
export const generateName = prefix =>
	`${prefix} ${randomUUID().replace(/\D/g, "").slice(0, 7)}`;

/** Returns factories that prepare accounts and records through the server's API. */
export const createApiFixture = (request, apiUrl) => {
	const sendRequest = async (method, path, options) => {
		const response = await request.fetch(apiUrl + path, { method, ...options });
		if (!response.ok())
			throw new Error(`${method} ${path} returned ${await response.text()}`);
		return response.status() === 204 ? null : response.json();
	};

	/** Signs in the test login `mailbox`, and returns its session with request functions. */
	const signIn = async mailbox => {
		const session = await sendRequest("POST", "/auth/google", {
			data: { idToken: buildTestLogin(mailbox) },
		});
		const headers = { Authorization: `Bearer ${session.token}` };
		const send = (method, path, data) => sendRequest(method, path, { headers, data });
		const uploadFile = async path => {
			const file = {
				name: "upload",
				mimeType: "application/octet-stream",
				buffer: readFileSync(path),
			};
			return (await sendRequest("POST", "/media", { headers, multipart: { file } }))
				.mediaKey;
		};
		const createVehicle = fields =>
			send("POST", "/vehicles", {
				year: 1973,
				make: "Porsche",
				model: "911 T",
				mileage: 99500,
				mileageUnit: "km",
				transmission: "manual",
				condition: "good",
				...fields,
			});
		return { ...session, send, uploadFile, createVehicle };
	};

	const createOwner = async (displayName = generateName("Owner")) => {
		const account = await signIn(randomUUID());
		return {
			...account,
			user: await account.send("PATCH", "/me", { displayName, country: "NL" }),
		};
	};

	// Far from the seeded workshops, so that it appears in no other test's search.
	const createApplicant = async (businessName = generateName("Workshop")) => {
		const account = await createOwner();
		const profile = await account.send("POST", "/me/pro", {
			businessName,
			specializations: ["restoration"],
			address: "Verkstedveien 1",
			city: "Tromsø",
			country: "NO",
			phone: "+47 77 00 00 00",
			registrationDocumentKey: await account.uploadFile(PDF_PATH),
		});
		return { ...account, profile };
	};

	const createPro = async businessName => {
		const account = await createApplicant(businessName);
		await (
			await signIn("moderator")
		).send("POST", `/moderation/verifications/${account.profile.id}`, {
			decision: "approve",
		});
		return account;
	};

	const readSignInCode = async email => {
		const [message] = await sendRequest("GET", "/dev/mail", { params: { to: email } });
		return /\d{6}/.exec(message.subject)[0];
	};

	return { signIn, createOwner, createApplicant, createPro, readSignInCode };
};
