import { randomUUID } from "node:crypto";

import { test } from "./fixtures";

test("guest and sign-in", async ({ openCamera, api, t }) => {
	const email = `sam.${randomUUID().slice(0, 4)}@example.com`;
	const phone = await openCamera();
	for (const tab of ["garage", "saved", "account"]) {
		await phone.openTab(t(`${tab}.title`));
		await phone.capture(`guest-${tab}`);
	}
	await phone.tap(t("auth.signIn"));
	await phone.capture("auth-email");
	await phone.fillFields({ [t("fields.email")]: email });
	await phone.tap(t("auth.sendCode"));
	await phone.fillFields({ [t("auth.code")]: "000000" });
	await phone.capture("auth-code-error");
	await phone.fillFields({ [t("auth.code")]: await api.readSignInCode(email) });
	await phone.capture("auth-onboarding");
});

test("account", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("owner"));
	await phone.openTab(t("account.title"));
	await phone.capture("account");
	await phone.tapCard("Alex Hartley");
	await phone.capture("account-profile");
	await phone.tap(t("common.cancel"));
	await phone.tapCard(t("account.language"));
	await phone.capture("account-language");
	await phone.tap(t("common.close"));
	for (const screenName of ["about", "export", "deletion"]) {
		await phone.tapCard(t(`${screenName}.title`));
		await phone.capture(`account-${screenName}`);
		await phone.tap(t("common.back"));
	}
});

test("moderation", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("moderator"));
	await phone.openTab(t("account.title"));
	await phone.tapCard(t("moderation.title"));
	for (const queueName of ["verifications", "suspensions", "reports"]) {
		await phone.chooseOption(t(`moderationQueue.${queueName}`));
		await phone.capture(`moderation-${queueName}`);
	}
	await phone.tap(t("decision.uphold"));
	await phone.capture("moderation-decision");
});
