import { useTranslation } from "react-i18next";

import {
	buildGridRows,
	GRID_GAP,
	PortfolioRow,
} from "../../components/discover/PortfolioGrid";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { usePortfolio } from "../../hooks/usePros";

export const PortfolioScreen = ({ route }) => {
	const { t } = useTranslation();
	const query = usePortfolio(route.params.proId);
	return (
		<Screen title={t("portfolio.title")}>
			<QueryList
				query={query}
				items={buildGridRows(query.data ?? [])}
				rowGap={GRID_GAP}
				renderItem={row => <PortfolioRow row={row} portfolio={query.data} />}
				emptyState={
					<EmptyState icon="images-outline" title={t("portfolio.emptyTitle")} />
				}
			/>
		</Screen>
	);
};
