import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const TOAST_DURATION_MS = 4500;

const CurrentToastContext = createContext(null);
const ShowToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
	const [toast, setToast] = useState(null);

	useEffect(() => {
		if (!toast) return undefined;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ShowToastContext value={setToast}>
			<CurrentToastContext value={toast}>{children}</CurrentToastContext>
		</ShowToastContext>
	);
};

/** @returns {(toast: {message: string, tone: "success" | "error"}) => void} */
export const useShowToast = () => use(ShowToastContext);

export const useCurrentToast = () => use(CurrentToastContext);
