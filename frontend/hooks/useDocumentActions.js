import { useNavigation } from "@react-navigation/native";

import { useAction } from "./useAction";
import { useAdapters } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";
import { getMimeType, isPhotoKey } from "../utils/mediaKeys";

/**
 * Returns actions that open and share a document, `{mediaKey, name}`. Unless `isTemporary`,
 * the file stays on the device for offline use.
 */
export const useDocumentActions = ({ isTemporary = false } = {}) => {
	const navigation = useNavigation();
	const { sharing } = useAdapters();
	const { mediaFiles } = useUserScope();

	const openDocument = useAction(async document => {
		const uri =
			document.uri ?? (await mediaFiles.loadDocumentUri(document, { isTemporary }));
		if (isPhotoKey(document.mediaKey))
			navigation.navigate("MediaViewer", { items: [{ uri, caption: document.name }] });
		else await sharing.openFile(uri, getMimeType(document.mediaKey));
	});

	const shareDocument = useAction(async document => {
		await sharing.shareFile(
			await mediaFiles.loadDocumentUri(document, { isTemporary }),
			getMimeType(document.mediaKey),
		);
	});

	return { openDocument, shareDocument };
};
