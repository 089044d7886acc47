import { ScrollView, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { lightPalette as colors } from "../../../theme/colors";

export const BrowserPager = ({ pageKeys, renderPage, onIndexChange }) => {
	const { width } = useSafeAreaFrame();
	return (
		<ScrollView
			horizontal
			pagingEnabled
			showsHorizontalScrollIndicator={false}
			scrollEventThrottle={50}
			onScroll={event =>
				onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))
			}
		>
			{pageKeys.map((pageKey, index) => (
				<View key={pageKey} style={{ width }}>
					{renderPage(pageKey, index)}
				</View>
			))}
		</ScrollView>
	);
};

export const browserDatePicker = {
	Calendar: ({ label, value, minDate, maxDate, onChange }) => (
		<input
			type="date"
			aria-label={label}
			defaultValue={value}
			min={minDate}
			max={maxDate}
			onChange={({ target }) => target.value && onChange(target.value)}
			style={{
				alignSelf: "stretch",
				padding: 14,
				font: "17px system-ui",
				borderRadius: 14,
				border: `1px solid ${colors.outline}`,
			}}
		/>
	),
};

export const browserVideo = {
	Player: ({ uri, style }) => <video src={uri} style={style} controls autoPlay />,

	captureFrame: async uri => {
		const video = Object.assign(document.createElement("video"), {
			src: uri,
			muted: true,
		});
		await video.play();
		video.pause();
		const canvas = Object.assign(document.createElement("canvas"), {
			width: video.videoWidth,
			height: video.videoHeight,
		});
		canvas.getContext("2d").drawImage(video, 0, 0);
		return canvas.toDataURL();
	},
};
