import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	VideoExportPreset,
} from "expo-image-picker";

import { BYTES_PER_MIB, LIMITS } from "../constants";
import { LOCAL_KEY_PREFIX } from "./mediaFiles";
import { AppError } from "../utils/AppError";
import { getToday } from "../utils/dates";

/**
 * A file in a form. `uri` is set while it exists only on the device.
 *
 * @typedef {{id: string, key: string, name: string, mimeType: string, uri?: string, sizeBytes?: number}} PickedFile
 */

const JPEG_QUALITY = 0.85;
const DOCUMENT_TYPES = ["application/pdf", "image/jpeg", "image/png", "image/heic"];

/** @returns {PickedFile} */
const buildPickedFile = ({ uri, name, sizeBytes }, mimeType, extension) => {
	const id = randomUUID();
	const baseName =
		(name ?? "")
			.normalize("NFC")
			.replace(/\.\w+$/, "")
			.trim() || getToday();
	const fileName = baseName.slice(0, LIMITS.nameLength - extension.length) + extension;
	return {
		id,
		key: LOCAL_KEY_PREFIX + id + extension,
		name: fileName,
		mimeType,
		uri,
		sizeBytes,
	};
};

const checkFileSize = (sizeBytes, limitMib) => {
	if (sizeBytes > limitMib * BYTES_PER_MIB)
		throw new AppError("file_too_large", { params: { limit: limitMib } });
};

/** Re-encodes an image URI or native image as a JPEG of at most 2048 px, which drops its metadata. */
export const compressPhoto = async (source, name) => {
	try {
		let image = await ImageManipulator.manipulate(source).renderAsync();
		if (Math.max(image.width, image.height) > LIMITS.photoEdgePixels) {
			const longEdge = image.width >= image.height ? "width" : "height";
			image = await ImageManipulator.manipulate(source)
				.resize({ [longEdge]: LIMITS.photoEdgePixels })
				.renderAsync();
		}
		const { uri } = await image.saveAsync({
			format: SaveFormat.JPEG,
			compress: JPEG_QUALITY,
		});
		return buildPickedFile({ uri, name }, "image/jpeg", ".jpg");
	} catch {
		throw new AppError("file_damaged");
	}
};

// Photos are decoded one at a time, because 30 at once can exhaust a phone's memory.
const prepareAssets = async (result, prepareAsset) => {
	const files = [];
	for (const asset of result.assets ?? []) files.push(await prepareAsset(asset));
	return files;
};

const preparePhoto = asset => compressPhoto(asset.uri, asset.fileName);

const prepareDocument = ({ uri, name, size, mimeType }) => {
	if (mimeType === "application/pdf" || /\.pdf$/i.test(name)) {
		checkFileSize(size, LIMITS.documentMib);
		return buildPickedFile({ uri, name, sizeBytes: size }, "application/pdf", ".pdf");
	}
	if (DOCUMENT_TYPES.includes(mimeType) || /\.(jpe?g|png|hei[cf])$/i.test(name))
		return compressPhoto(uri, name);
	throw new AppError("unsupported_file_type");
};

// Each picker resolves with PickedFile[], which is empty when the user cancels.

export const takePhoto = async () => {
	if (!(await requestCameraPermissionsAsync()).granted)
		throw new AppError("camera_denied");
	return prepareAssets(await launchCameraAsync({ mediaTypes: ["images"] }), preparePhoto);
};

export const pickPhotos = async maxCount =>
	prepareAssets(
		await launchImageLibraryAsync({
			mediaTypes: ["images"],
			allowsMultipleSelection: maxCount > 1,
			selectionLimit: maxCount,
		}),
		preparePhoto,
	);

export const pickDocuments = async maxCount =>
	prepareAssets(
		await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: maxCount > 1 }),
		prepareDocument,
	);

export const pickVideo = async () =>
	prepareAssets(
		await launchImageLibraryAsync({
			mediaTypes: ["videos"],
			videoExportPreset: VideoExportPreset.H264_1280x720,
		}),
		asset => {
			checkFileSize(asset.fileSize, LIMITS.videoMib);
			if (Math.round(asset.duration / 1000) > LIMITS.videoMinutes * 60) {
				throw new AppError("video_too_long", { params: { limit: LIMITS.videoMinutes } });
			}
			return buildPickedFile(
				{ uri: asset.uri, name: asset.fileName },
				asset.mimeType ?? "video/mp4",
				".mp4",
			);
		},
	);

// Android reports CSV files under many MIME types, so the server decides by content.
export const pickSpreadsheet = async () =>
	prepareAssets(await getDocumentAsync(), ({ uri, name, size, mimeType }) => {
		checkFileSize(size, LIMITS.importMib);
		return {
			...buildPickedFile({ uri }, mimeType ?? "application/octet-stream", ""),
			name,
		};
	});
