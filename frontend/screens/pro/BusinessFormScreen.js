import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { ChoiceField } from "../../components/form/ChoiceField";
import { FilesField } from "../../components/form/FilesField";
import { FormScreen } from "../../components/form/FormScreen";
import { EMAIL_INPUT_PROPS, TextField } from "../../components/form/TextField";
import { LocationField } from "../../components/pro/LocationField";
import { useUserScope } from "../../context/SessionContext";
import { useBusinessWriter } from "../../hooks/useBusiness";
import { useCatalog } from "../../hooks/useCatalog";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { applicationSchema, businessSchema } from "../../utils/schemas/professional";

const CATALOG_FIELDS = ["specializations", "brands", "services"];

const buildFormValues = (profile, documentName) => ({
	businessName: profile?.pendingBusinessName ?? profile?.businessName ?? "",
	about: profile?.about ?? "",
	specializations: profile?.specializations ?? [],
	brands: profile?.brands ?? [],
	services: profile?.services ?? [],
	address: profile?.address ?? "",
	city: profile
		? { name: profile.city, country: profile.country, ...profile.location }
		: null,
	phone: profile?.phone ?? "",
	email: profile?.email ?? "",
	website: profile?.website ?? "",
	documents: profile
		? [{ key: profile.registrationDocumentKey, name: documentName }]
		: [],
});

const CatalogField = ({ control, name }) => {
	const { t } = useTranslation();
	return (
		<ChoiceField
			control={control}
			name={name}
			label={t(`fields.${name}`)}
			options={useCatalog(name).options}
			isMultiple
		/>
	);
};

/** The application for verification, and the business profile of a verified PRO. */
export const BusinessFormScreen = ({ route }) => {
	const { profile } = route.params;
	const { t, i18n } = useTranslation();
	const { uploader } = useUserScope();
	const { submitApplication, updateProfile } = useBusinessWriter();
	const isVerified = profile?.status === "verified";

	const saveProfile = async ({ city, documents, ...fields }) => {
		const body = {
			...fields,
			lang: i18n.language,
			city: city.name,
			country: city.country,
			location: { lat: city.lat, lng: city.lng },
		};
		if (isVerified) return updateProfile(body);
		const [registrationDocumentKey] = await uploader.uploadPickedFiles(documents);
		return submitApplication({ ...body, registrationDocumentKey });
	};

	const form = useSubmitForm({
		schema: isVerified ? businessSchema : applicationSchema,
		defaultValues: buildFormValues(profile, t("fields.registrationDocumentKey")),
		onSubmit: saveProfile,
	});
	const { control } = form;

	return (
		<FormScreen
			form={form}
			title={t("pro.businessProfile")}
			submitLabel={isVerified ? t("common.save") : t("pro.submit")}
		>
			<Card>
				<TextField
					control={control}
					name="businessName"
					label={t("fields.businessName")}
					hint={isVerified ? t("pro.nameChangeHint") : null}
					autoCapitalize="words"
				/>
				<TextField control={control} name="about" label={t("fields.about")} multiline />
				{CATALOG_FIELDS.map(name => (
					<CatalogField key={name} control={control} name={name} />
				))}
			</Card>
			<Card>
				<TextField
					control={control}
					name="address"
					label={t("fields.address")}
					autoComplete="street-address"
				/>
				<LocationField control={control} />
			</Card>
			<Card>
				<TextField
					control={control}
					name="phone"
					label={t("fields.phone")}
					inputMode="tel"
					autoComplete="tel"
				/>
				<TextField
					control={control}
					name="email"
					label={t("fields.email")}
					{...EMAIL_INPUT_PROPS}
				/>
				<TextField
					control={control}
					name="website"
					label={t("fields.website")}
					hint={t("pro.contactHint")}
					inputMode="url"
					autoCapitalize="none"
					autoCorrect={false}
				/>
			</Card>
			{isVerified ? null : (
				<FilesField
					control={control}
					name="documents"
					label={t("fields.registrationDocumentKey")}
					hint={t("pro.documentHint")}
					acceptsDocuments
					maxCount={1}
				/>
			)}
		</FormScreen>
	);
};
