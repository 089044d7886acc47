import { selectItems, useApiQuery, useApiWriter } from "./useApi";
import { useAdapters } from "../context/ServicesContext";
import { useSession, useUserScope } from "../context/SessionContext";
import { compressPhoto } from "../services/filePicker";
import { PERSISTED_QUERY } from "../services/resultCache";
import { isNotFoundError } from "../utils/AppError";

/** `data` is the user's BusinessProfile, or null if they have not applied. */
export const useBusinessProfile = () => {
	const { user, scope } = useSession();
	return useApiQuery({
		key: ["business"],
		path: "/me/pro",
		queryFn: () =>
			scope.api
				.get("/me/pro")
				.catch(error => (isNotFoundError(error) ? null : Promise.reject(error))),
		enabled: Boolean(user),
		...PERSISTED_QUERY,
	});
};

export const useBusinessWriter = () => {
	const writer = useApiWriter("business", "pros");
	return {
		/** @param {import("../services/api/schema").ProApplication} application */
		submitApplication: application => writer.post("/me/pro", application),
		/** @param {import("../services/api/schema").BusinessProfilePatch} patch */
		updateProfile: patch => writer.patch("/me/pro", patch),
	};
};

export const useOwnPortfolio = () =>
	useApiQuery({ key: ["portfolio"], path: "/me/pro/portfolio", select: selectItems });

export const usePortfolioWriter = () => {
	const { video } = useAdapters();
	const { uploader } = useUserScope();
	const writer = useApiWriter("portfolio", "pros", "counts");

	return {
		addItem: async file => {
			const posters = file.mimeType.startsWith("video/")
				? [await compressPhoto(await video.captureFrame(file.uri), file.name)]
				: [];
			const [mediaKey, posterKey] = await uploader.uploadPickedFiles([file, ...posters]);
			await writer.post("/me/pro/portfolio", { id: file.id, mediaKey, posterKey });
		},
		/** @param {import("../services/api/schema").PortfolioItemPatch} patch */
		updateItem: (itemId, patch) => writer.patch(`/me/pro/portfolio/${itemId}`, patch),
		deleteItem: itemId => writer.delete(`/me/pro/portfolio/${itemId}`),
	};
};
