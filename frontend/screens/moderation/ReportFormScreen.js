import { useTranslation } from "react-i18next";

import { ReasonForm } from "../../components/moderation/ReasonForm";
import { useShowToast } from "../../context/ToastContext";
import { useModerationWriter } from "../../hooks/useModeration";

export const ReportFormScreen = ({ route }) => {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const { createReport } = useModerationWriter();

	const sendReport = async reason => {
		await createReport({ ...route.params, reason });
		showToast({ tone: "success", message: t("moderation.reportSent") });
	};

	return (
		<ReasonForm
			title={t("moderation.report")}
			hint={t("moderation.reportHint")}
			submitLabel={t("moderation.sendReport")}
			onSubmit={sendReport}
		/>
	);
};
