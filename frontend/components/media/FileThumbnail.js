import { StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { radii } from "../../theme/metrics";
import { isPhotoKey } from "../../utils/mediaKeys";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { Caption } from "../Text";
import { MediaImage } from "./MediaImage";

/** A photo's thumbnail, or a document icon with an optional `name`. */
export const FileThumbnail = ({ mediaKey, uri, name, size = 44, visibility }) => {
	const { colors } = useTheme();
	const frame = { width: size, height: size, borderRadius: radii.tile };
	if (isPhotoKey(mediaKey))
		return (
			<MediaImage
				mediaKey={mediaKey}
				uri={uri}
				size="thumbnail"
				visibility={visibility}
				style={frame}
			/>
		);

	return (
		<Column
			gap={2}
			align="center"
			style={[styles.document, frame, { backgroundColor: colors.errorContainer }]}
		>
			<Icon name="document-text-outline" size={22} color="error" />
			{name ? (
				<Caption
					color="error"
					numberOfLines={1}
					allowFontScaling={false}
					style={styles.name}
				>
					{name}
				</Caption>
			) : null}
		</Column>
	);
};

const styles = StyleSheet.create({
	document: { justifyContent: "center", paddingHorizontal: 4 },
	name: { maxWidth: "100%", fontSize: 11 },
});
