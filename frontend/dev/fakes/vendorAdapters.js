import { fakeGoogleSignIn } from "./googleSignIn";
import { createFakePushGateway } from "./pushGateway";
import { createFakeTranslator } from "./translator";

/** Returns the stand-ins for the vendor services, which both dev entry points use. */
export const createFakeVendorAdapters = ({ apiUrl }) => {
	const pushGateway = createFakePushGateway();
	// Call emitPush({type: "entry.created", vehicleId}) in the debugger's console.
	globalThis.emitPush = pushGateway.emitEvent;

	return {
		createPushGateway: () => pushGateway,
		googleSignIn: fakeGoogleSignIn,
		crashReporter: { recordError: error => console.error(error) },
		translator: createFakeTranslator(async () =>
			Object.values(await (await fetch(`${apiUrl}/dev/translations`)).json()),
		),
	};
};
