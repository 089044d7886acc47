import AsyncStorage from "@react-native-async-storage/async-storage";

// Every AsyncStorage key and file path starts with the format version. A release that
// changes a stored format raises it and migrates the write queue and its files.
const FORMAT_VERSION = "v1";

export const DEVICE_KEY = `${FORMAT_VERSION}/device`;

/** The prefix of data that can be downloaded again, for all users. */
export const CACHE_ROOT = `${FORMAT_VERSION}/cache/`;

export const getCachePrefix = userId => `${CACHE_ROOT}${userId}/`;

export const getQueuePrefix = userId => `${FORMAT_VERSION}/queue/${userId}/`;

export const listKeys = async prefix =>
	(await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

export const removeKeys = async keys => {
	if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

export const removePrefix = async prefix => removeKeys(await listKeys(prefix));
