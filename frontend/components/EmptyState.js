import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { useAction } from "../hooks/useAction";
import { useErrorMessages } from "../hooks/useErrorMessages";
import { radii } from "../theme/metrics";
import { isConnectionError } from "../utils/AppError";

/** `action` is the props of a Button. */
export const EmptyState = ({ artwork, icon, tone, title, message, action, children }) => (
	<Column gap={16} align="center" style={styles.container}>
		{artwork ? (
			<Image source={artwork} style={styles.artwork} />
		) : (
			<IconTile name={icon} tone={tone} size={64} />
		)}
		<Column gap={6} style={styles.text}>
			<Text variant={artwork ? "title" : "heading"} align="center" role="heading">
				{title}
			</Text>
			{message ? (
				<Text color="textVariant" align="center">
					{message}
				</Text>
			) : null}
		</Column>
		{action ? (
			<Column style={styles.action}>
				<Button {...action} />
			</Column>
		) : null}
		{children}
	</Column>
);

export const ErrorState = ({ error, onRetry }) => {
	const { t } = useTranslation();
	const { describeError } = useErrorMessages();
	const retry = useAction(() => onRetry());
	const isOffline = isConnectionError(error);
	return (
		<EmptyState
			icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
			tone={isOffline ? "warning" : "error"}
			title={isOffline ? t("offline.needsConnection") : t("common.loadFailed")}
			message={describeError(error)}
			action={{
				label: t("common.retry"),
				variant: "surface",
				isLoading: retry.isRunning,
				onPress: retry.run,
			}}
		/>
	);
};

export const GuestState = props => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState
			action={{
				label: t("auth.signIn"),
				icon: "log-in-outline",
				onPress: () => navigation.navigate("SignIn"),
			}}
			{...props}
		/>
	);
};

/** Offers to clear the filters, if `onClear` is given. */
export const NoResultsState = ({ message, onClear, children }) => {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="search"
			title={t("filters.noResults")}
			message={message}
			action={
				onClear && { label: t("filters.clear"), variant: "surface", onPress: onClear }
			}
		>
			{children}
		</EmptyState>
	);
};

const styles = StyleSheet.create({
	container: { flexGrow: 1, justifyContent: "center", paddingVertical: 24 },
	artwork: { width: "100%", aspectRatio: 16 / 9, borderRadius: radii.card },
	text: { maxWidth: 320 },
	action: { minWidth: 200, maxWidth: "100%" },
});
