import { formatBoundingBox } from "./mapRegion";

it("wraps a bounding box around the antimeridian", () => {
	expect(
		formatBoundingBox({
			latitude: -40,
			longitude: 178,
			latitudeDelta: 10,
			longitudeDelta: 10,
		}),
	).toBe("173,-45,-177,-35");
});

it("clamps a bounding box at the pole", () => {
	expect(
		formatBoundingBox({
			latitude: 80,
			longitude: 0,
			latitudeDelta: 40,
			longitudeDelta: 20,
		}),
	).toBe("-10,60,10,90");
});
