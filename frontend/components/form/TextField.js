import { useController } from "react-hook-form";
import { KeyboardController } from "react-native-keyboard-controller";

import { Caption } from "../Text";
import { Field } from "./Field";
import { Input } from "./Input";

const NEXT_FIELD_PROPS = {
	enterKeyHint: "next",
	submitBehavior: "submit",
	onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

export const TextField = ({ control, name, label, hint, unit, ...inputProps }) => {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	return (
		<Field label={label} error={fieldState.error} hint={hint}>
			<Input
				ref={ref}
				label={label}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				hasError={fieldState.invalid}
				suffix={unit ? <Caption numberOfLines={1}>{unit}</Caption> : null}
				{...(inputProps.multiline ? {} : NEXT_FIELD_PROPS)}
				{...inputProps}
			/>
		</Field>
	);
};

export const EMAIL_INPUT_PROPS = {
	inputMode: "email",
	autoComplete: "email",
	autoCapitalize: "none",
	autoCorrect: false,
};
