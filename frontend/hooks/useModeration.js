import { useApiWriter, usePagedQuery } from "./useApi";

/** @param {"verifications" | "reports" | "suspensions"} queueName */
export const useModerationQueue = queueName =>
	usePagedQuery({ key: ["moderation"], path: `/moderation/${queueName}` });

export const useModerationWriter = () => {
	const writer = useApiWriter("moderation", "pros", "listings");
	return {
		/** @param {import("../services/api/schema").ReportCreate} report */
		createReport: report => writer.post("/reports", report),
		/** @param {"verifications" | "reports"} queueName */
		decideCase: (queueName, caseId, decision) =>
			writer.post(`/moderation/${queueName}/${caseId}`, decision),
		liftSuspension: proId => writer.delete(`/moderation/suspensions/${proId}`),
	};
};
