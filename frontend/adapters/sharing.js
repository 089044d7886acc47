import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const shareFile = (uri, mimeType) => shareAsync(uri, { mimeType });

export const sharing = {
	shareFile,

	/** Opens a viewer on Android, and the share sheet, which previews the file, on iOS or without one. */
	openFile: async (uri, mimeType) => {
		if (Platform.OS !== "android") return shareFile(uri, mimeType);
		const intent = {
			data: new File(uri).contentUri,
			type: mimeType,
			flags: FLAG_GRANT_READ_URI_PERMISSION,
		};
		return startActivityAsync("android.intent.action.VIEW", intent).catch(() =>
			shareFile(uri, mimeType),
		);
	},

	shareLink: (title, url) => Share.share({ message: `${title}\n${url}` }),
};
