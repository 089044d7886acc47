import { zodResolver } from "@hookform/resolvers/zod";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useRef } from "react";
import { useForm } from "react-hook-form";

import { useErrorMessages } from "./useErrorMessages";
import { useServices } from "../context/ServicesContext";
import { encodeFieldError } from "../utils/schemas/fields";

/**
 * Returns a react-hook-form `control` and a `submit` function. A refusal by the server becomes
 * field errors or a root error, and the values stay.
 *
 * `submit` resolves with `{result}` when `onSubmit` succeeded, and with undefined otherwise.
 */
export const useSubmitForm = ({ schema, defaultValues, onSubmit }) => {
	const { control, handleSubmit, setError, setValue, getValues } = useForm({
		resolver: zodResolver(schema),
		defaultValues,
	});
	const { reportError } = useServices();
	const { describeError } = useErrorMessages();
	const isSubmittingRef = useRef(false);

	const showSubmitError = error => {
		reportError(error);
		const visibleErrors = (error.fieldErrors ?? []).filter(
			({ field }) => field in defaultValues,
		);
		visibleErrors.forEach(fieldError =>
			setError(fieldError.field, { message: encodeFieldError(fieldError) }),
		);
		if (visibleErrors.length === 0) setError("root", { message: describeError(error) });
	};

	const submit = async () => {
		if (isSubmittingRef.current) return undefined;
		isSubmittingRef.current = true;
		let outcome;
		await handleSubmit(async values => {
			try {
				outcome = { result: await onSubmit(values) };
				notificationAsync(NotificationFeedbackType.Success);
			} catch (error) {
				showSubmitError(error);
			}
		})();
		isSubmittingRef.current = false;
		return outcome;
	};

	/** Sets several fields as if the user had typed them. */
	const fillValues = values =>
		Object.entries(values).forEach(([name, value]) =>
			setValue(name, value, { shouldDirty: true }),
		);

	return { control, submit, fillValues, getValues };
};
