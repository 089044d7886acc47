import { render } from "@testing-library/react-native";
import { createVideoPlayer, useVideoPlayer } from "expo-video";

import { video } from "./video";

jest.mock("expo-video", () => ({
	createVideoPlayer: jest.fn(),
	useVideoPlayer: jest.fn(),
	VideoView: () => null,
}));

const player = {
	play: jest.fn(),
	replaceAsync: jest.fn(),
	generateThumbnailsAsync: jest.fn(),
	release: jest.fn(),
};
createVideoPlayer.mockReturnValue(player);

it("starts playing when it appears", () => {
	useVideoPlayer.mockImplementation((_source, setUp) => setUp(player));

	render(<video.Player uri="https://api.example.com/media/a.mp4" />);

	expect(player.play).toHaveBeenCalled();
});

it("captures the first frame", async () => {
	const thumbnail = { width: 1280 };
	player.generateThumbnailsAsync.mockResolvedValue([thumbnail]);

	expect(await video.captureFrame("file:///a.mp4")).toBe(thumbnail);
});

it("releases the player when the capture fails", async () => {
	player.generateThumbnailsAsync.mockRejectedValue(
		new Error("Failed to generate thumbnail"),
	);

	await expect(video.captureFrame("file:///a.mp4")).rejects.toThrow("Failed");
	expect(player.release).toHaveBeenCalled();
});
