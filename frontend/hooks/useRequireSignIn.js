import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useSession } from "../context/SessionContext";

/** Returns a function that runs `action`, after taking a guest through sign-in. */
export const useRequireSignIn = action => {
	const navigation = useNavigation();
	const { user, pendingActionRef } = useSession();
	// The action must run with the services of the new session, not the guest's.
	const latestActionRef = useRef(action);
	useEffect(() => {
		latestActionRef.current = action;
	});

	return (...args) => {
		if (user) return action(...args);
		pendingActionRef.current = () => latestActionRef.current(...args);
		return navigation.navigate("SignIn");
	};
};
