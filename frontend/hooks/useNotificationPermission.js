import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";

/** Returns the system permission, which is read again whenever the app returns to the foreground. */
export const useNotificationPermission = () => {
	const { t } = useTranslation();
	const { notifications } = useAdapters();
	const { id, scheduleReminders } = useUserScope();
	const { data: permission, refetch } = useQuery({
		queryKey: ["notificationPermission", id],
		queryFn: () => notifications.getPermission(),
		networkMode: "always",
	});

	const requestPermission = async () => {
		if (permission !== "undetermined") return;
		await notifications.requestPermission(t("reminders.title"));
		await refetch();
		scheduleReminders();
	};

	return { permission, requestPermission };
};
