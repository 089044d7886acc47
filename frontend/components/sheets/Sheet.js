import {
	BottomSheetBackdrop,
	BottomSheetModal,
	BottomSheetScrollView,
	BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../context/ThemeContext";
import { radii, spacing } from "../../theme/metrics";
import { IconButton } from "../Button";
import { InputComponentContext } from "../form/Input";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

const TALL_SNAP_POINTS = ["92%"];

const Backdrop = props => (
	<BottomSheetBackdrop
		{...props}
		appearsOnIndex={0}
		disappearsOnIndex={-1}
		accessibilityLabel={useTranslation().t("common.dismiss")}
	/>
);

/**
 * A bottom sheet that is open while it is mounted. It fits its content, unless `isTall`, in
 * which case `children` fill it and do their own scrolling. `hasDraggableContent` leaves drags
 * to a native wheel or slider inside it.
 */
export const Sheet = ({
	title,
	isTall = false,
	hasDraggableContent = false,
	onClose,
	children,
}) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const sheetRef = useRef(null);

	useEffect(() => {
		Keyboard.dismiss();
		sheetRef.current.present();
	}, []);

	useEffect(() => {
		if (Platform.OS !== "android") return undefined;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onClose();
			return true;
		});
		return () => subscription.remove();
	}, [onClose]);

	const titleBar = (
		<Row style={styles.titleBar}>
			<Text variant="title" role="heading" flex={1} numberOfLines={2}>
				{title}
			</Text>
			<IconButton icon="close" label={t("common.close")} onPress={onClose} />
		</Row>
	);

	return (
		<BottomSheetModal
			ref={sheetRef}
			// The library also reports the dismissal that follows an unmount, when another sheet can be open.
			onDismiss={() => sheetRef.current && onClose()}
			stackBehavior="push"
			accessible={false}
			snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
			enableContentPanningGesture={!hasDraggableContent}
			enableDynamicSizing={!isTall}
			keyboardBehavior={isTall ? "extend" : "interactive"}
			keyboardBlurBehavior="restore"
			topInset={insets.top}
			backdropComponent={Backdrop}
			backgroundStyle={{ backgroundColor: colors.background, borderRadius: radii.sheet }}
			handleIndicatorStyle={{ backgroundColor: colors.textVariant }}
		>
			<InputComponentContext value={BottomSheetTextInput}>
				{isTall ? (
					<Column gap={0} flex={1} role="dialog" aria-modal>
						{titleBar}
						{children}
					</Column>
				) : (
					<BottomSheetScrollView
						keyboardShouldPersistTaps="handled"
						role="dialog"
						aria-modal
					>
						{titleBar}
						<Column
							gap={spacing.card}
							style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
						>
							{children}
						</Column>
					</BottomSheetScrollView>
				)}
			</InputComponentContext>
		</BottomSheetModal>
	);
};

const styles = StyleSheet.create({
	titleBar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
	content: { paddingHorizontal: spacing.screen },
});
