import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import markImage from "../../assets/mark.png";
import { useUserScope } from "../../context/SessionContext";
import { useTheme } from "../../context/ThemeContext";
import { PHOTO_WIDTHS } from "../../services/mediaFiles";

const FADE_DURATION_MS = 180;

const useImageSource = ({ mediaKey, uri, size, visibility }) => {
	const { id, api, mediaFiles } = useUserScope();
	const canBeStored = visibility !== "public" && Boolean(mediaKey) && !uri;
	const { data: storedUri } = useQuery({
		queryKey: ["storedPhoto", mediaKey, id],
		queryFn: () => mediaFiles.findPhotoUri(mediaKey),
		enabled: canBeStored,
		networkMode: "always",
		staleTime: "static",
		gcTime: 0,
	});

	return useMemo(() => {
		if (uri || storedUri) return { uri: uri ?? storedUri };
		if (!mediaKey || (canBeStored && storedUri === undefined)) return null;
		return {
			uri: api.buildUrl(`/media/${mediaKey}`, { width: PHOTO_WIDTHS[size] }),
			headers: visibility === "public" ? undefined : api.authHeaders,
		};
	}, [api, uri, storedUri, mediaKey, size, visibility, canBeStored]);
};

/**
 * A photo by `mediaKey` or local `uri`, over a placeholder that shows while there is none.
 *
 * @param {object} props
 * @param {"thumbnail" | "card" | "full"} [props.size]
 * @param {"public" | "private" | "client"} [props.visibility] A client's photo never reaches the disk.
 */
export const MediaImage = ({
	mediaKey,
	uri,
	size = "card",
	visibility = "public",
	style,
}) => {
	const { colors } = useTheme();
	const isMotionReduced = useReducedMotion();
	const source = useImageSource({ mediaKey, uri, size, visibility });
	const isFullScreen = size === "full";

	return (
		<View
			style={[styles.frame, !isFullScreen && { backgroundColor: colors.navy }, style]}
		>
			{isFullScreen ? null : (
				<Image source={markImage} contentFit="contain" style={styles.mark} />
			)}
			{source ? (
				<Image
					source={source}
					contentFit={isFullScreen ? "contain" : "cover"}
					cachePolicy={visibility === "client" ? "memory" : "memory-disk"}
					transition={isMotionReduced ? 0 : FADE_DURATION_MS}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
};

/** Returns the `visibility` of the files of a vehicle. */
export const getVehicleVisibility = vehicle =>
	vehicle.access === "owner" ? "private" : "client";

const styles = StyleSheet.create({
	frame: { overflow: "hidden", alignItems: "center", justifyContent: "center" },
	mark: { width: "45%", height: "45%", opacity: 0.55 },
});
