import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { SearchBox } from "../form/SearchBox";
import { Column } from "../Layout";
import { QueryList } from "../QueryList";
import { Footer } from "../Screen";
import { Sheet } from "./Sheet";

/** A tall sheet with a search box above a QueryList, which receives the remaining props. */
export const SearchSheet = ({
	title,
	searchLabel,
	onSearch,
	footer,
	onClose,
	...listProps
}) => (
	<Sheet title={title} isTall onClose={onClose}>
		<Column style={styles.search}>
			<SearchBox label={searchLabel} onSearch={onSearch} />
		</Column>
		<QueryList
			ListComponent={BottomSheetFlatList}
			refreshControl={undefined}
			rowGap={8}
			initialNumToRender={14}
			{...listProps}
		/>
		{footer ? <Footer>{footer}</Footer> : null}
	</Sheet>
);

const styles = StyleSheet.create({
	search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
});
