import { StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Overline, Text } from "./Text";

export const Section = ({ title, action, children }) => (
	<Column gap={10} style={styles.section}>
		<Row justify="space-between">
			<Overline role="heading">{title}</Overline>
			{action}
		</Row>
		{children}
	</Column>
);

/** A card of `{label, value}` facts in two columns. */
export const FactGrid = ({ facts }) => (
	<Card>
		<Row wrap gap={12} align="flex-start">
			{facts.map(({ label, value }) => (
				<View key={label} style={styles.fact} accessible>
					<Overline>{label}</Overline>
					<Text variant="label" selectable>
						{value}
					</Text>
				</View>
			))}
		</Row>
	</Card>
);

const styles = StyleSheet.create({
	section: { marginTop: 6 },
	fact: { minWidth: "47%", maxWidth: "100%", gap: 2 },
});
