import { useEffect, useEffectEvent, useRef } from "react";

import { navigationRef } from "./navigationRef";
import { useSession } from "../context/SessionContext";

export const getSessionStatus = user => {
	if (!user) return "guest";
	return user.displayName ? "member" : "onboarding";
};

/** Navigates when the user signs in, completes onboarding, signs out, or the session expires. */
export const useSessionRouting = isNavigationReady => {
	const { user, hasExpired, pendingActionRef } = useSession();
	const status = getSessionStatus(user);
	const previousStatusRef = useRef(status);

	const routeTransition = useEffectEvent(previousStatus => {
		if (status === "onboarding") return navigationRef.navigate("Onboarding");
		if (status === previousStatus) return undefined;
		if (status === "guest") {
			// Route parameters can hold the previous user's records.
			const tabsRoute = { name: "Tabs", params: { screen: "Account" } };
			return navigationRef.reset({
				routes: hasExpired ? [tabsRoute, { name: "SignIn" }] : [tabsRoute],
			});
		}

		const pendingAction = pendingActionRef.current;
		pendingActionRef.current = null;
		if (pendingAction) return pendingAction();
		return previousStatus === "onboarding"
			? navigationRef.navigate("Tabs", { screen: "Garage" }, { pop: true })
			: undefined;
	});

	useEffect(() => {
		if (!isNavigationReady) return;
		routeTransition(previousStatusRef.current);
		previousStatusRef.current = status;
	}, [status, isNavigationReady]);
};
