import { useWindowDimensions, View } from "react-native";

import { useErrorMessages } from "../../hooks/useErrorMessages";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Caption, Overline } from "../Text";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** The label above a control, and its error or hint below it. */
export const Field = ({ label, error, hint, children }) => {
	const { describeFieldError } = useErrorMessages();
	return (
		<Column gap={6}>
			<Overline numberOfLines={1}>{label}</Overline>
			{children}
			{error ? (
				<Row gap={4} align="flex-start" role="alert" aria-live="polite">
					<Icon name="alert-circle" size={16} color="error" />
					<Caption color="error">
						{describeFieldError(error.message ?? error.root.message)}
					</Caption>
				</Row>
			) : null}
			{hint && !error ? <Caption>{hint}</Caption> : null}
		</Column>
	);
};

/** Two fields side by side, or stacked when the system font is large. */
export const FieldPair = ({ children }) => {
	if (useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return children;
	return (
		<Row gap={12} align="flex-start">
			{children.map((child, index) => (
				<View key={index} style={{ flex: 1 }}>
					{child}
				</View>
			))}
		</Row>
	);
};
