import { createContext, use, useEffect, useMemo, useRef } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import { useServices } from "./ServicesContext";

const SessionContext = createContext(null);

/** Starts the services, and renders `children` once the stored session is restored. */
export const SessionProvider = ({ children }) => {
	const { session, start } = useServices();
	const { showBoundary } = useErrorBoundary();
	const state = useStore(session.store);
	const pendingActionRef = useRef(null);
	const value = useMemo(() => ({ ...state, pendingActionRef }), [state]);

	useEffect(() => start(showBoundary), [start, showBoundary]);

	return state.scope ? <SessionContext value={value}>{children}</SessionContext> : null;
};

/** `user` is null for a guest. `pendingActionRef` holds the action to resume after sign-in. */
export const useSession = () => use(SessionContext);

/** @returns {Awaited<ReturnType<typeof import("../services/userScope").openUserScope>>} */
export const useUserScope = () => useSession().scope;
