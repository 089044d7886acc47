import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { useOptions } from "../../components/form/PickerField";
import {
	ReportCard,
	SuspensionCard,
	VerificationCard,
} from "../../components/moderation/CaseCards";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useModerationQueue } from "../../hooks/useModeration";

const RENDERERS_BY_QUEUE = {
	verifications: profile => <VerificationCard profile={profile} />,
	reports: report => <ReportCard report={report} />,
	suspensions: profile => <SuspensionCard profile={profile} />,
};

export const ModerationScreen = () => {
	const { t } = useTranslation();
	const [queueName, setQueueName] = useState("verifications");
	return (
		<Screen title={t("moderation.title")}>
			<QueryList
				query={useModerationQueue(queueName)}
				header={
					<SegmentedControl
						options={useOptions("moderationQueue", Object.keys(RENDERERS_BY_QUEUE))}
						value={queueName}
						onChange={setQueueName}
					/>
				}
				renderItem={RENDERERS_BY_QUEUE[queueName]}
				emptyState={
					<EmptyState
						icon="checkmark-done"
						tone="success"
						title={t("moderation.empty")}
					/>
				}
			/>
		</Screen>
	);
};
