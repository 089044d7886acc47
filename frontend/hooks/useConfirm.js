import { useTranslation } from "react-i18next";

import { useAction } from "./useAction";
import { useAdapters } from "../context/ServicesContext";

/** Returns a function that shows the native alert and resolves with whether the user confirmed. */
export const useConfirm = () => {
	const { t } = useTranslation();
	const { alert } = useAdapters();
	return prompt =>
		alert.confirm({
			cancelLabel: t("common.cancel"),
			confirmLabel: t("common.delete"),
			isDestructive: true,
			...prompt,
		});
};

/** useAction for an action that runs only after the user confirms `prompt`. */
export const useConfirmedAction = (prompt, action) => {
	const confirm = useConfirm();
	return useAction(async (...args) => {
		if (await confirm(prompt)) await action(...args);
	});
};
