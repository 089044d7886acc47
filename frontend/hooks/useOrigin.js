import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices, useSetting } from "../context/ServicesContext";
import { hasLocationPermission, locateDevice } from "../services/location";

/** Returns the point that Discover measures from: the device's position, a chosen city, or null. */
export const useOrigin = () => {
	const { settings, reportError } = useServices();
	const [origin, setOrigin] = useSetting("origin");
	const [locationError, setLocationError] = useState(null);

	useEffect(() => {
		const refreshPosition = async () => {
			// Offline, a new position would hide the results that are cached for the old one.
			const isFixed = settings.store.getState().origin?.name || !onlineManager.isOnline();
			if (!isFixed && (await hasLocationPermission()))
				await settings.updateSettings({ origin: await locateDevice() });
		};
		refreshPosition().catch(reportError);
	}, [settings, reportError]);

	/** Uses the device's position, and resolves with whether that worked. */
	const requestPosition = async () => {
		try {
			setOrigin(await locateDevice());
			setLocationError(null);
			return true;
		} catch (error) {
			setLocationError(error);
			return false;
		}
	};

	return { origin, setOrigin, requestPosition, locationError };
};
