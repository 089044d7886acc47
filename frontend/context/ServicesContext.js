import { createContext, use } from "react";
import { useStore } from "zustand";

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
	<ServicesContext value={services}>{children}</ServicesContext>
);

/** @returns {ReturnType<typeof import("../services/createServices").createServices>} */
export const useServices = () => use(ServicesContext);

export const useAdapters = () => useServices().adapters;

/** Returns the device setting `name` and its setter. */
export const useSetting = name => {
	const { settings, reportError } = useServices();
	const value = useStore(settings.store, state => state[name]);
	return [
		value,
		newValue => settings.updateSettings({ [name]: newValue }).catch(reportError),
	];
};
