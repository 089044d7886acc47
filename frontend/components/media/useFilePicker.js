import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useConfirm } from "../../hooks/useConfirm";
import {
	pickDocuments,
	pickPhotos,
	pickVideo,
	takePhoto,
} from "../../services/filePicker";
import { AppError } from "../../utils/AppError";
import { ActionSheet } from "../sheets/ActionSheet";

const SOURCES = {
	camera: { icon: "camera-outline", pickFiles: takePhoto },
	library: { icon: "images-outline", pickFiles: pickPhotos },
	video: { icon: "videocam-outline", pickFiles: pickVideo },
	document: { icon: "document-outline", pickFiles: pickDocuments },
};

/** Returns `open`, which offers `sources` of files, and the `sheet` element to render. */
export const useFilePicker = ({ title, sources, maxCount, onPick }) => {
	const { t } = useTranslation();
	const { system } = useAdapters();
	const confirm = useConfirm();
	const [isOpen, setIsOpen] = useState(false);

	const pick = useAction(async source => {
		try {
			const files = await SOURCES[source].pickFiles(maxCount);
			if (files.length > 0) await onPick(files.slice(0, maxCount));
			if (files.length > maxCount)
				throw new AppError("too_many_files", { params: { limit: maxCount } });
		} catch (error) {
			if (error.code !== "camera_denied") throw error;
			if (
				await confirm({
					title: t("files.cameraDenied"),
					message: t("files.cameraDeniedHint"),
					confirmLabel: t("common.openSettings"),
					isDestructive: false,
				})
			)
				await system.openSettings();
		}
	});

	const actions = sources.map(source => ({
		icon: SOURCES[source].icon,
		title: t(`fileSource.${source}`),
		onPress: () => pick.run(source),
	}));
	return {
		open: () => setIsOpen(true),
		isPicking: pick.isRunning,
		sheet: isOpen ? (
			<ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
		) : null,
	};
};
