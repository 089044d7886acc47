import { createVideoPlayer, useVideoPlayer, VideoView } from "expo-video";

const Player = ({ uri, style }) => {
	const player = useVideoPlayer(uri, createdPlayer => createdPlayer.play());
	return <VideoView player={player} style={style} contentFit="contain" />;
};

export const video = {
	Player,

	/** Resolves with the first frame, as a source for the image manipulator. */
	captureFrame: async uri => {
		const player = createVideoPlayer(null);
		try {
			// iOS returns no thumbnail until the player has loaded its item.
			await player.replaceAsync(uri);
			const [thumbnail] = await player.generateThumbnailsAsync([0]);
			return thumbnail;
		} finally {
			player.release();
		}
	},
};
