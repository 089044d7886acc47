import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { map } from "./map";
import { darkMapStyle } from "../theme/mapStyle";

jest.mock("react-native-maps", () => {
	const { View } = require("react-native");
	return {
		__esModule: true,
		default: props => <View testID="mapView" {...props} />,
		Circle: props => <View testID="circle" {...props} />,
		Marker: View,
	};
});

const origin = { lat: 52, lng: 5 };
const renderMap = props => render(<map.Canvas markers={[]} {...props} />);

it("is available without a Google Maps key only on iOS", () => {
	expect(map.isAvailable).toBe(Platform.OS === "ios");
});

it("draws the radius in metres", () => {
	renderMap({ origin, radiusKm: 50 });

	expect(screen.getByTestId("circle").props).toMatchObject({
		center: { latitude: 52, longitude: 5 },
		radius: 50_000,
	});
});

it("draws a cluster as a view that does not track changes", () => {
	renderMap({
		markers: [{ id: "cluster", location: origin, label: "7 specialists", count: 7 }],
	});

	expect(screen.getByLabelText("7 specialists")).toHaveProp("tracksViewChanges", false);
	expect(screen.getByText("7")).toBeOnTheScreen();
});

it("uses the dark style in the dark theme", () => {
	renderMap({ isDark: true });

	expect(screen.getByTestId("mapView").props).toMatchObject({
		customMapStyle: darkMapStyle,
		userInterfaceStyle: "dark",
	});
});

it("reports the tapped location", () => {
	const onPress = jest.fn();
	renderMap({ onPress });

	fireEvent.press(screen.getByTestId("mapView"), {
		nativeEvent: { coordinate: { latitude: 52, longitude: 5 } },
	});

	expect(onPress).toHaveBeenCalledWith(origin);
});
