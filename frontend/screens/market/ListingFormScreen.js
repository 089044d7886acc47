import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CountryField } from "../../components/form/ChoiceField";
import { CurrencyField } from "../../components/form/CurrencyField";
import { FieldPair } from "../../components/form/Field";
import { FilesField } from "../../components/form/FilesField";
import { FormScreen } from "../../components/form/FormScreen";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import {
	buildCarValues,
	CarFields,
	ConditionField,
} from "../../components/garage/CarFields";
import { MakeField } from "../../components/garage/MakeField";
import { Row } from "../../components/Layout";
import { HistorySharingField } from "../../components/market/HistorySharingField";
import { LIMITS } from "../../constants";
import { useSession } from "../../context/SessionContext";
import { useFormatter } from "../../hooks/useFormatter";
import { useListingWriter } from "../../hooks/useListings";
import { useRecordId } from "../../hooks/useRecordId";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { createListingSchema } from "../../utils/schemas/market";

const buildFormValues = (source, { kind, user, formatInput }) => ({
	...buildCarValues(source),
	kind,
	isDraft: false,
	title: source.title ?? "",
	description: source.description ?? "",
	price: formatInput(source.price),
	currency: source.currency ?? getDeviceDefaults().currency,
	country: source.country ?? user.country,
	partNumber: source.partNumber ?? "",
	fitsModels: source.fitsModels?.join(", ") ?? "",
	showHistory: source.showHistory ?? false,
	photos: source.photoKeys?.map(key => ({ key })) ?? [],
});

const buildCarTitle = ({ year, make, model }) =>
	[year, make, model].filter(Boolean).join(" ").slice(0, LIMITS.nameLength);

const PartFields = ({ control }) => {
	const { t } = useTranslation();
	return (
		<Card>
			<TextField control={control} name="title" label={t("fields.title")} />
			<MakeField control={control} />
			<TextField
				control={control}
				name="fitsModels"
				label={t("fields.fitsModels")}
				hint={t("listing.fitsModelsHint")}
				autoCorrect={false}
			/>
			<TextField
				control={control}
				name="partNumber"
				label={t("fields.partNumber")}
				placeholder={t("common.optional")}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<ConditionField control={control} />
		</Card>
	);
};

const PublishButtons = ({ form, onSubmit }) => {
	const { t } = useTranslation();
	const submitAs = isDraft => {
		form.fillValues({ isDraft });
		onSubmit();
	};
	return (
		<Row>
			<SubmitButton
				control={form.control}
				label={t("listing.publish")}
				grow={3}
				onPress={() => submitAs(false)}
			/>
			<Button
				label={t("listing.saveDraft")}
				variant="secondary"
				grow={1}
				onPress={() => submitAs(true)}
			/>
		</Row>
	);
};

export const ListingFormScreen = ({ navigation, route }) => {
	const { kind, listing, vehicle } = route.params;
	const { t } = useTranslation();
	const { locale, formatInput } = useFormatter();
	const { user, scope } = useSession();
	const { createListing, updateListing } = useListingWriter();
	const listingId = useRecordId(listing);
	const source =
		listing ?? (vehicle ? { ...vehicle, mileage: vehicle.latestMileage } : {});
	const vehicleId = listing?.vehicleId ?? vehicle?.id;
	const canBeDraft = !listing?.publishedAt;

	const saveListing = async ({ isDraft, photos, ...fields }) => {
		const body = scope.garage.resolveMediaKeys({
			...fields,
			title: kind === "car" ? buildCarTitle(fields) : fields.title,
			photoKeys: await scope.uploader.uploadPickedFiles(photos),
			...(canBeDraft && { state: isDraft ? "draft" : "active" }),
		});
		return listing
			? updateListing(listingId, body)
			: createListing({ ...body, id: listingId, vehicleId });
	};

	const form = useSubmitForm({
		schema: createListingSchema(locale),
		defaultValues: buildFormValues(source, { kind, user, formatInput }),
		onSubmit: saveListing,
	});
	const { control } = form;

	return (
		<FormScreen
			form={form}
			title={listing ? t("listing.edit") : t("listing.new")}
			Buttons={canBeDraft ? PublishButtons : undefined}
			onSaved={
				listing ? undefined : () => navigation.replace("ListingDetail", { listingId })
			}
		>
			<FilesField
				control={control}
				name="photos"
				label={t("fields.photoKeys")}
				ordering="full"
			/>
			{kind === "part" ? <PartFields control={control} /> : null}
			<Card>
				<FieldPair>
					<TextField
						control={control}
						name="price"
						label={t("fields.price")}
						inputMode="decimal"
					/>
					<CurrencyField control={control} />
				</FieldPair>
				<CountryField control={control} />
				<TextField
					control={control}
					name="description"
					label={t("fields.description")}
					multiline
				/>
			</Card>
			{vehicleId ? (
				<HistorySharingField control={control} vehicleId={vehicleId} car={source} />
			) : null}
			{kind === "car" ? <CarFields control={control} /> : null}
		</FormScreen>
	);
};
