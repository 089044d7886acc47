import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { STAR_VALUES } from "../../components/discover/Rating";
import { Field } from "../../components/form/Field";
import { FormScreen, useCloseForm } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { RecordGate } from "../../components/RecordGate";
import { Touchable } from "../../components/Touchable";
import { useConfirmedAction } from "../../hooks/useConfirm";
import { usePro, useReviewWriter } from "../../hooks/usePros";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { heights } from "../../theme/metrics";
import { reviewSchema } from "../../utils/schemas/professional";

const RatingField = ({ control }) => {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "rating" });
	return (
		<Field label={t("reviews.rating")} error={fieldState.error}>
			<Row role="radiogroup">
				{STAR_VALUES.map(stars => (
					<Touchable
						key={stars}
						role="radio"
						aria-label={t("reviews.stars", { count: stars })}
						aria-checked={stars === field.value}
						onPress={() => field.onChange(stars)}
					>
						<Icon
							name={stars <= field.value ? "star" : "star-outline"}
							size={heights.touchTarget}
							color="decorative"
						/>
					</Touchable>
				))}
			</Row>
		</Field>
	);
};

const DeleteReviewButton = ({ proId }) => {
	const { t } = useTranslation();
	const closeForm = useCloseForm();
	const writer = useReviewWriter(proId);
	const deleteReview = useConfirmedAction(
		{ title: t("reviews.deleteTitle") },
		async () => {
			await writer.deleteReview();
			closeForm();
		},
	);
	return (
		<Button
			label={t("common.delete")}
			icon="trash-outline"
			variant="destructive"
			isLoading={deleteReview.isRunning}
			onPress={deleteReview.run}
		/>
	);
};

const ReviewForm = ({ pro }) => {
	const { t } = useTranslation();
	const form = useSubmitForm({
		schema: reviewSchema,
		defaultValues: {
			rating: pro.ownReview?.rating ?? 0,
			text: pro.ownReview?.text ?? "",
		},
		onSubmit: useReviewWriter(pro.id).saveReview,
	});
	return (
		<FormScreen form={form} title={pro.businessName} submitLabel={t("reviews.publish")}>
			<Card>
				<RatingField control={form.control} />
				<TextField
					control={form.control}
					name="text"
					label={t("reviews.text")}
					hint={t("reviews.publicHint")}
					placeholder={t("common.optional")}
					multiline
				/>
			</Card>
			{pro.ownReview ? <DeleteReviewButton proId={pro.id} /> : null}
		</FormScreen>
	);
};

export const ReviewFormScreen = ({ route }) => (
	<RecordGate query={usePro(route.params.proId)}>
		{pro => <ReviewForm pro={pro} />}
	</RecordGate>
);
