import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./useConfirm";

/** Asks before the screen closes while it `hasEdits`, unless `canLeave` returns true at that time. */
export const useDiscardGuard = (hasEdits, canLeave) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();

	usePreventRemove(hasEdits, async ({ data }) => {
		const prompt = {
			title: t("form.discardTitle"),
			confirmLabel: t("common.discard"),
			cancelLabel: t("form.keepEditing"),
		};
		if (canLeave?.() || (await confirm(prompt))) navigation.dispatch(data.action);
	});
};
