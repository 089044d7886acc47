import { useNavigation } from "@react-navigation/native";
import { createContext, use, useRef, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../context/ThemeContext";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { heights, spacing } from "../../theme/metrics";
import { TextButton } from "../Button";
import { Row } from "../Layout";
import { OfflineBanner } from "../Notice";
import { UploadProgress } from "../ProgressBar";
import { Footer } from "../Screen";
import { Text } from "../Text";
import { FormError, SubmitButton } from "./SubmitButton";

const FIELD_ERROR_CLEARANCE = 44;

const CloseFormContext = createContext(null);

/** Returns a function that closes the surrounding FormScreen without asking about edits. */
export const useCloseForm = () => use(CloseFormContext);

/** Asks before edits are discarded. It is a component of its own, so that typing does not render the form. */
const DiscardGuard = ({ control, isSavedRef }) => {
	useDiscardGuard(useFormState({ control }).isDirty, () => isSavedRef.current);
	return null;
};

/**
 * A modal screen for a form from useSubmitForm. It closes after a successful submit.
 *
 * @param {object} props
 * @param {boolean} [props.worksOffline] Whether the form writes through the queue.
 * @param {() => Promise<boolean>} [props.confirmSubmit] Resolves with false to cancel a submit.
 * @param {(result: any) => void} [props.onSaved] Navigates away, in place of going back.
 * @param {React.ComponentType<{form: object, onSubmit: () => void}>} [props.Buttons] Replaces the submit button.
 */
export const FormScreen = ({
	form,
	title,
	submitLabel,
	worksOffline,
	confirmSubmit,
	onSaved,
	Buttons,
	children,
}) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isSavedRef = useRef(false);
	const [footerHeight, setFooterHeight] = useState(0);

	const closeForm = (navigateAway = navigation.goBack) => {
		isSavedRef.current = true;
		navigateAway();
	};

	const submit = async () => {
		if (isSavedRef.current || (confirmSubmit && !(await confirmSubmit()))) return;
		const outcome = await form.submit();
		if (outcome && navigation.isFocused())
			closeForm(onSaved && (() => onSaved(outcome.result)));
	};

	return (
		<View style={styles.screen}>
			<DiscardGuard control={form.control} isSavedRef={isSavedRef} />
			<Row
				style={[
					styles.titleBar,
					{
						paddingTop: insets.top,
						minHeight: insets.top + heights.topBar,
						backgroundColor: colors.surface,
						borderColor: colors.outline,
					},
				]}
			>
				<TextButton
					label={t("common.cancel")}
					hasLimitedSpace
					style={styles.titleBarSide}
					onPress={navigation.goBack}
				/>
				<Text
					variant="heading"
					role="heading"
					align="center"
					flex={1}
					hasLimitedSpace
					numberOfLines={2}
				>
					{title}
				</Text>
				<View style={styles.titleBarSide} />
			</Row>
			<OfflineBanner
				message={worksOffline ? t("offline.queued") : t("offline.cannotSave")}
			/>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
				extraKeyboardSpace={-insets.bottom}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			>
				<CloseFormContext value={closeForm}>{children}</CloseFormContext>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: insets.bottom }}>
				<Footer
					onLayout={event =>
						setFooterHeight(event.nativeEvent.layout.height - insets.bottom)
					}
				>
					<FormError control={form.control} mentionsFields />
					<UploadProgress />
					{Buttons ? (
						<Buttons form={form} onSubmit={submit} />
					) : (
						<SubmitButton
							control={form.control}
							label={submitLabel ?? t("common.save")}
							onPress={submit}
						/>
					)}
				</Footer>
			</KeyboardStickyView>
		</View>
	);
};

const styles = StyleSheet.create({
	screen: { flex: 1 },
	titleBar: { paddingHorizontal: spacing.screen, borderBottomWidth: 1 },
	titleBarSide: { minWidth: 64, flexShrink: 0 },
	content: { padding: spacing.screen, gap: spacing.screen },
});
