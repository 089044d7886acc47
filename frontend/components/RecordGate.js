import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { QueryPlaceholder } from "./QueryList";
import { Screen, ScrollContent } from "./Screen";
import { DetailSkeleton } from "./Skeleton";
import { isNotFoundError } from "../utils/AppError";

/** Calls `children` with the record of `query`, or shows that it is loading, failed or gone. */
export const RecordGate = ({ query, title, unavailableMessage, children }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isUnavailable = query.data === null || isNotFoundError(query.error);
	if (query.data && !isUnavailable) return children(query.data);

	return (
		<Screen title={title}>
			<ScrollContent>
				{isUnavailable ? (
					<EmptyState
						icon="eye-off-outline"
						tone="warning"
						title={t("common.unavailable")}
						message={unavailableMessage}
						action={{ label: t("common.goBack"), onPress: navigation.goBack }}
					/>
				) : (
					<QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
				)}
			</ScrollContent>
		</Screen>
	);
};
