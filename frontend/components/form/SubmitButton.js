import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Notice } from "../Notice";

export const SubmitButton = ({ control, ...buttonProps }) => {
	const { isSubmitting } = useFormState({ control });
	return <Button isLoading={isSubmitting} {...buttonProps} />;
};

/** Shows the server's refusal, and with `mentionsFields` that a field out of view needs attention. */
export const FormError = ({ control, mentionsFields }) => {
	const { t } = useTranslation();
	const { errors } = useFormState({ control });
	const hasFieldErrors = mentionsFields && Object.keys(errors).length > 0;
	return errors.root || hasFieldErrors ? (
		<Notice tone="error" message={errors.root?.message ?? t("form.checkFields")} />
	) : null;
};
