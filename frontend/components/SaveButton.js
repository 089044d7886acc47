import { useTranslation } from "react-i18next";

import { IconButton } from "./Button";
import { useSavedState } from "../hooks/useFavorites";
import { useRequireSignIn } from "../hooks/useRequireSignIn";

/** The heart of a PRO or a listing. */
export const SaveButton = ({ targetType, target, variant }) => {
	const { t } = useTranslation();
	const [isSaved, setIsSaved] = useSavedState(targetType, target);
	const saveAfterSignIn = useRequireSignIn(setIsSaved);
	return (
		<IconButton
			icon={isSaved ? "heart" : "heart-outline"}
			label={isSaved ? t("saved.remove") : t("saved.add")}
			variant={variant}
			onPress={() => saveAfterSignIn(!isSaved)}
		/>
	);
};
