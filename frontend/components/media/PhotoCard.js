import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { Card } from "../Card";
import { Column } from "../Layout";
import { MediaImage } from "./MediaImage";

export const PhotoCard = ({ mediaKey, visibility, onPress, children }) => (
	<Card isFlush onPress={onPress}>
		<MediaImage mediaKey={mediaKey} visibility={visibility} style={styles.photo} />
		<Column style={styles.content}>{children}</Column>
	</Card>
);

const styles = StyleSheet.create({
	photo: { width: "100%", aspectRatio: 16 / 9 },
	content: { paddingHorizontal: spacing.screen, paddingVertical: 14 },
});
