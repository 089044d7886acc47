import { StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";

/** Swipeable pages, one per item of `pageKeys`. */
export const Pager = ({ pageKeys, renderPage, onIndexChange }) => (
	<PagerView
		style={styles.pager}
		onPageSelected={event => onIndexChange(event.nativeEvent.position)}
	>
		{pageKeys.map((pageKey, index) => (
			<View key={pageKey} collapsable={false}>
				{renderPage(pageKey, index)}
			</View>
		))}
	</PagerView>
);

const styles = StyleSheet.create({ pager: { flex: 1 } });
