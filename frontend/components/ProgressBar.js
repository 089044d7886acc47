import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Column } from "./Layout";
import { Caption } from "./Text";
import { useUserScope } from "../context/SessionContext";
import { useTheme } from "../context/ThemeContext";

/** `progress` is a fraction from 0 to 1. */
export const ProgressBar = ({ progress, label, color = "primary", flex }) => {
	const { colors } = useTheme();
	const percent = Math.round(Math.min(progress, 1) * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.bar, { flex, backgroundColor: colors.outline }]}
		>
			<View
				style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]}
			/>
		</View>
	);
};

/** Shows the running upload, if there is one. */
export const UploadProgress = () => {
	const { t } = useTranslation();
	const upload = useStore(useUserScope().uploader.store, state => state.upload);
	if (!upload) return null;

	const label = t("files.uploading", { name: upload.name });
	return (
		<Column gap={6}>
			<Caption numberOfLines={1}>{label}</Caption>
			<ProgressBar progress={upload.progress} label={label} />
		</Column>
	);
};

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
