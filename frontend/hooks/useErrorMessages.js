import { useTranslation } from "react-i18next";

import { useFormatter } from "./useFormatter";
import { encodeFieldError } from "../utils/schemas/fields";

const EXAMPLE_AMOUNT = 1250.5;

export const useErrorMessages = () => {
	const { t } = useTranslation();
	const { formatNumber } = useFormatter();

	/** Translates a message from encodeFieldError. */
	const describeFieldError = message => {
		const [code, limit = 0] = message.split(":");
		return t([`validation.${code}`, "validation.invalid"], {
			limit: formatNumber(limit),
			example: formatNumber(EXAMPLE_AMOUNT, 2),
		});
	};

	const describeError = ({ code, params, fieldErrors = [] }) => {
		if (fieldErrors.length === 0) return t([`errors.${code}`, "errors.unknown"], params);
		const [fieldError] = fieldErrors;
		const fieldLabel = t(`fields.${fieldError.field}`, { defaultValue: "" });
		return [fieldLabel, describeFieldError(encodeFieldError(fieldError))]
			.filter(Boolean)
			.join(": ");
	};

	return { describeError, describeFieldError };
};
