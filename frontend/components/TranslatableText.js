import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { TextButton } from "./Button";
import { Column, Row } from "./Layout";
import { Caption, Text } from "./Text";
import { useAdapters } from "../context/ServicesContext";
import { useConfirm } from "../hooks/useConfirm";

const FINAL_STATUSES = ["unavailable", "sameLanguage"];

const useTextTranslation = (title, text) => {
	const { t, i18n } = useTranslation();
	const { translator } = useAdapters();
	const confirm = useConfirm();

	/** @returns {Promise<import("../adapters/translator").Translation>} */
	const translateText = async source => {
		const attempt = await translator.translate(source, i18n.language, {
			allowDownload: false,
		});
		if (attempt.status !== "packMissing") return attempt;
		const isAllowed = await confirm({
			title: t("translation.downloadTitle"),
			message: t("translation.downloadMessage"),
			confirmLabel: t("translation.download"),
			isDestructive: false,
		});
		return isAllowed
			? translator.translate(source, i18n.language, { allowDownload: true })
			: attempt;
	};

	return useMutation({
		// A change of key resets the result.
		mutationKey: ["translation", i18n.language, title, text],
		gcTime: 0,
		mutationFn: async () => {
			const translation = await translateText(text || title);
			if (translation.status !== "translated" || !title) return translation;
			return text
				? { ...translation, title: (await translateText(title)).text }
				: { ...translation, title: translation.text, text };
		},
	});
};

/** A person's text with an optional title. Unless `isOwn`, it offers translation on the device. */
export const TranslatableText = ({ title, titleVariant = "title", text, isOwn }) => {
	const { t } = useTranslation();
	const { data: translation, isPending, mutate, reset } = useTextTranslation(title, text);
	const status = translation?.status;
	const idleLabel =
		status === "translated" ? t("translation.showOriginal") : t("translation.translate");

	return (
		<Column gap={6}>
			{title ? (
				<Text variant={titleVariant} role="heading" selectable>
					{translation?.title ?? title}
				</Text>
			) : null}
			{text ? <Text selectable>{translation?.text ?? text}</Text> : null}
			{isOwn ? null : (
				<Row wrap>
					{FINAL_STATUSES.includes(status) ? null : (
						<TextButton
							icon="language"
							label={isPending ? t("translation.translating") : idleLabel}
							isSmall
							disabled={isPending}
							onPress={status === "translated" ? reset : mutate}
						/>
					)}
					{[...FINAL_STATUSES, "downloadFailed"].includes(status) ? (
						<Caption>{t(`translation.${status}`)}</Caption>
					) : null}
					{translation?.attribution ? (
						<Caption>
							{t("translation.attribution", { provider: translation.attribution })}
						</Caption>
					) : null}
				</Row>
			)}
		</Column>
	);
};
