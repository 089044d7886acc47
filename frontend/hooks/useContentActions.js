import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAction } from "./useAction";
import { useRequireSignIn } from "./useRequireSignIn";
import { useAdapters } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";

/** Returns the menu action that reports a listing, PRO, review or message. */
export const useReportAction = (targetType, targetId) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const onPress = useRequireSignIn(() =>
		navigation.navigate("ReportForm", { targetType, targetId }),
	);
	return { icon: "flag-outline", tone: "error", title: t("moderation.report"), onPress };
};

/** Returns the menu action that shares a link, which opens `path` in the app. */
export const useShareAction = (title, path) => {
	const { t } = useTranslation();
	const { sharing } = useAdapters();
	const { api } = useUserScope();
	const share = useAction(() => sharing.shareLink(title, api.buildUrl(`/links/${path}`)));
	return { icon: "share-outline", title: t("common.share"), onPress: share.run };
};
