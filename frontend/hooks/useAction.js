import { useRef, useState } from "react";

import { useErrorMessages } from "./useErrorMessages";
import { useServices } from "../context/ServicesContext";
import { useShowToast } from "../context/ToastContext";

export const useShowError = () => {
	const { reportError } = useServices();
	const showToast = useShowToast();
	const { describeError } = useErrorMessages();

	return error => {
		reportError(error);
		showToast({ tone: "error", message: describeError(error) });
	};
};

/** Wraps an async `action` outside a form: it runs once at a time, and a failure shows as a toast. */
export const useAction = action => {
	const showError = useShowError();
	const [isRunning, setIsRunning] = useState(false);
	const isRunningRef = useRef(false);

	const run = async (...args) => {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsRunning(true);
		try {
			await action(...args);
		} catch (error) {
			showError(error);
		}
		isRunningRef.current = false;
		setIsRunning(false);
	};

	return { run, isRunning };
};
