import { useTranslation } from "react-i18next";

import { ReasonForm } from "../../components/moderation/ReasonForm";
import { useModerationWriter } from "../../hooks/useModeration";

export const DecisionFormScreen = ({ route }) => {
	const { queueName, caseId, decision, submittedAt } = route.params;
	const { t } = useTranslation();
	const { decideCase } = useModerationWriter();
	return (
		<ReasonForm
			title={t(`decision.${decision}`)}
			hint={t(`decisionHint.${decision}`)}
			submitLabel={t("moderation.sendDecision")}
			onSubmit={reason =>
				decideCase(queueName, caseId, { decision, reason, submittedAt })
			}
		/>
	);
};
