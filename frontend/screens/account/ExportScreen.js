import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { CardGroup } from "../../components/Card";
import { UnsentChangesNotice } from "../../components/garage/SyncStatus";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen, ScrollContent } from "../../components/Screen";
import { Caption, Text } from "../../components/Text";
import { useAdapters } from "../../context/ServicesContext";
import { useUserScope } from "../../context/SessionContext";
import { useAccountCounts } from "../../hooks/useAccount";
import { useErrorMessages } from "../../hooks/useErrorMessages";
import { useFormatter } from "../../hooks/useFormatter";
import { getToday } from "../../utils/dates";

export const ExportScreen = () => {
	const { t } = useTranslation();
	const { formatFileSize } = useFormatter();
	const { describeError } = useErrorMessages();
	const { sharing } = useAdapters();
	const { api, mediaFiles } = useUserScope();
	// The ZIP is streamed, so the size of the files stands in for its length.
	const { mediaSizeBytes = 0 } = useAccountCounts();
	const [downloadedBytes, setDownloadedBytes] = useState(0);

	const {
		mutate: exportData,
		isPending,
		error,
	} = useMutation({
		mutationFn: async () => {
			setDownloadedBytes(0);
			const uri = await api.downloadFile(
				"/me/export",
				`${mediaFiles.temporaryDirectory}Coachline ${getToday()}.zip`,
				{ onProgress: setDownloadedBytes },
			);
			await sharing.shareFile(uri, "application/zip");
		},
	});

	const footer = (
		<>
			{error ? <Notice tone="error" message={describeError(error)} /> : null}
			{isPending ? (
				<>
					<Caption>
						{t("export.progress", { size: formatFileSize(downloadedBytes) })}
					</Caption>
					<ProgressBar
						label={t("export.title")}
						progress={downloadedBytes / (mediaSizeBytes + 1)}
					/>
				</>
			) : null}
			<Button
				label={t("export.start")}
				icon="download-outline"
				isLoading={isPending}
				onPress={exportData}
			/>
		</>
	);

	return (
		<Screen
			title={t("export.title")}
			offlineMessage={t("offline.needsConnection")}
			footer={footer}
		>
			<ScrollContent>
				<Text color="textVariant">{t("export.intro")}</Text>
				<UnsentChangesNotice />
				<CardGroup>
					<ListRow
						icon="grid-outline"
						tone="success"
						title={t("listing.history")}
						subtitle={t("export.history")}
					/>
					<ListRow
						icon="images-outline"
						tone="warning"
						title={t("export.files")}
						subtitle={formatFileSize(mediaSizeBytes)}
					/>
					<ListRow
						icon="code-slash-outline"
						title={t("export.records")}
						subtitle={t("export.recordsHint")}
					/>
				</CardGroup>
			</ScrollContent>
		</Screen>
	);
};
