import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorState } from "./EmptyState";
import { Column } from "./Layout";
import { Notice } from "./Notice";
import { RowSkeleton } from "./Skeleton";
import { useTheme } from "../context/ThemeContext";
import { useAction } from "../hooks/useAction";
import { useIsOnline } from "../hooks/useIsOnline";
import { spacing } from "../theme/metrics";
import { AppError } from "../utils/AppError";

const OFFLINE_ERROR = new AppError("network");

/** Shows why `query` has no data: it failed, waits for a connection, or is loading. */
export const QueryPlaceholder = ({ query, skeleton = <RowSkeleton /> }) => {
	const refetch = useRefetch(query);
	const error = query.isPaused ? OFFLINE_ERROR : query.error;
	return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
};

// Offline, a refetch would wait for the connection with its spinner showing.
const useRefetch = query => {
	const isOnline = useIsOnline();
	return () =>
		isOnline ? query.refetch({ throwOnError: true }) : Promise.reject(OFFLINE_ERROR);
};

const NextPageFooter = ({ query }) => {
	const { t } = useTranslation();
	if (!useIsOnline())
		return (
			<Notice tone="warning" icon="cloud-offline-outline" message={t("offline.more")} />
		);
	if (!query.isFetchNextPageError) return <RowSkeleton count={1} />;
	return (
		<Notice
			tone="error"
			message={t("common.loadFailed")}
			action={{ label: t("common.retry"), onPress: query.fetchNextPage }}
		/>
	);
};

/**
 * The list for every query: it handles loading, empty, error, offline, refresh and pagination.
 *
 * @param {object} props
 * @param {object[]} [props.items] The rows, if they differ from `query.data`.
 * @param {React.ReactNode} [props.hero] Full-width content above everything else.
 * @param {React.ReactNode} [props.stickyBar] Full-width content that sticks to the top.
 * @param {React.ReactNode} [props.header] Content above the rows, inside the margins.
 */
export const QueryList = ({
	query,
	items = query.data,
	renderItem,
	hero,
	stickyBar,
	header,
	skeleton,
	emptyState,
	rowGap = spacing.card,
	ListComponent = FlatList,
	...listProps
}) => {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const refresh = useAction(useRefetch(query));

	const fixedRows = [
		stickyBar && { id: "stickyBar", element: stickyBar },
		header && {
			id: "header",
			element: (
				<Column gap={spacing.card} style={styles.header}>
					{header}
				</Column>
			),
		},
	].filter(Boolean);

	const renderRow = ({ item, index }) =>
		index < fixedRows.length ? (
			item.element
		) : (
			<View style={[styles.row, { paddingBottom: rowGap }]}>
				{renderItem(item, index - fixedRows.length)}
			</View>
		);

	const renderFooter = () => {
		if (query.data === undefined)
			return <QueryPlaceholder query={query} skeleton={skeleton} />;
		if (query.hasNextPage) return <NextPageFooter query={query} />;
		return items.length === 0 ? emptyState : null;
	};

	const loadNextPage = () => {
		if (query.hasNextPage && !query.isFetchNextPageError)
			query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
	};

	return (
		<ListComponent
			data={[...fixedRows, ...(items ?? [])]}
			renderItem={renderRow}
			ListHeaderComponent={<View>{hero}</View>}
			ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
			ListFooterComponentStyle={styles.grow}
			stickyHeaderIndices={stickyBar ? [1] : undefined}
			refreshControl={
				<RefreshControl
					refreshing={refresh.isRunning}
					onRefresh={refresh.run}
					tintColor={colors.textVariant}
				/>
			}
			onEndReached={loadNextPage}
			windowSize={5}
			// Android's default clipping detaches sticky rows and focused search boxes.
			removeClippedSubviews={false}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={[styles.grow, { paddingBottom: insets.bottom }]}
			{...listProps}
		/>
	);
};

const styles = StyleSheet.create({
	grow: { flexGrow: 1 },
	header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
	row: { paddingHorizontal: spacing.screen },
	footer: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: 4 },
});
