import { union, without } from "es-toolkit";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { LIMITS } from "../../constants";
import { useTheme } from "../../context/ThemeContext";
import { radii } from "../../theme/metrics";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { FileThumbnail } from "../media/FileThumbnail";
import { useFilePicker } from "../media/useFilePicker";
import { ActionSheet } from "../sheets/ActionSheet";
import { Touchable } from "../Touchable";
import { Field } from "./Field";

const TILE_SIZE = 76;

const moveFile = (files, file, offset) => {
	const reordered = without(files, file);
	reordered.splice(files.indexOf(file) + offset, 0, file);
	return reordered;
};

/**
 * Photos or documents. The value is an array of `{key, name}`, with `uri` for new files.
 *
 * @param {object} props
 * @param {"cover" | "full"} [props.ordering] Whether the cover, or the whole order, can be chosen.
 */
export const FilesField = ({
	control,
	name,
	label,
	hint,
	acceptsDocuments,
	ordering,
	visibility = "private",
	maxCount = LIMITS.filesPerRecord,
}) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const {
		field: { value: files, onChange },
		fieldState,
	} = useController({ control, name });
	const [selectedFile, setSelectedFile] = useState(null);
	const addLabel = acceptsDocuments ? t("files.addFile") : t("files.addPhoto");
	const picker = useFilePicker({
		title: addLabel,
		sources: ["camera", "library", ...(acceptsDocuments ? ["document"] : [])],
		maxCount: maxCount - files.length,
		onPick: pickedFiles => onChange([...files, ...pickedFiles]),
	});

	const getFileLabel = file =>
		acceptsDocuments
			? file.name
			: t("files.photoNumber", { number: files.indexOf(file) + 1 });

	const listActions = file => {
		const index = files.indexOf(file);
		const canMove = ordering === "full";
		return [
			ordering &&
				index > 0 && {
					icon: "star-outline",
					title: t("files.makeCover"),
					onPress: () => onChange(union([file], files)),
				},
			canMove &&
				index > 0 && {
					icon: "arrow-back",
					title: t("files.moveEarlier"),
					onPress: () => onChange(moveFile(files, file, -1)),
				},
			canMove &&
				index < files.length - 1 && {
					icon: "arrow-forward",
					title: t("files.moveLater"),
					onPress: () => onChange(moveFile(files, file, 1)),
				},
			{
				icon: "trash-outline",
				tone: "error",
				title: t("common.remove"),
				onPress: () => onChange(without(files, file)),
			},
		];
	};

	return (
		<Field label={label} error={fieldState.error} hint={hint}>
			<Row wrap>
				{files.map((file, index) => (
					<Touchable
						key={file.id ?? file.key}
						aria-label={getFileLabel(file)}
						disabled={picker.isPicking}
						onPress={() => setSelectedFile(file)}
					>
						<FileThumbnail
							mediaKey={file.key}
							uri={file.uri}
							name={file.name}
							size={TILE_SIZE}
							visibility={visibility}
						/>
						{ordering && index === 0 ? (
							<Row style={styles.cover}>
								<Badge label={t("files.cover")} tone="primary" />
							</Row>
						) : null}
					</Touchable>
				))}
				{files.length < maxCount ? (
					<Touchable
						aria-label={addLabel}
						disabled={picker.isPicking}
						onPress={picker.open}
						style={[
							styles.addTile,
							{ borderColor: fieldState.invalid ? colors.error : colors.textVariant },
						]}
					>
						{picker.isPicking ? (
							<ActivityIndicator />
						) : (
							<Icon name={acceptsDocuments ? "attach" : "camera-outline"} size={24} />
						)}
					</Touchable>
				) : null}
			</Row>
			{picker.sheet}
			{selectedFile ? (
				<ActionSheet
					title={getFileLabel(selectedFile)}
					actions={listActions(selectedFile)}
					onClose={() => setSelectedFile(null)}
				/>
			) : null}
		</Field>
	);
};

const styles = StyleSheet.create({
	addTile: {
		width: TILE_SIZE,
		height: TILE_SIZE,
		borderRadius: radii.field,
		borderWidth: 1,
		borderStyle: "dashed",
		alignItems: "center",
		justifyContent: "center",
	},
	cover: { position: "absolute", left: 4, right: 4, bottom: 4 },
});
