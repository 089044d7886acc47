import { registerRootComponent } from "expo";

import { alert } from "./adapters/alert";
import { createCrashReporter } from "./adapters/crashReporter";
import { datePicker } from "./adapters/datePicker";
import { fileStore } from "./adapters/fileStore";
import { createGoogleSignIn } from "./adapters/googleSignIn";
import { map } from "./adapters/map";
import { createNotifications } from "./adapters/notifications";
import { Pager } from "./adapters/Pager";
import { printer } from "./adapters/printer";
import { createPushGateway } from "./adapters/pushGateway";
import { sharing } from "./adapters/sharing";
import { system } from "./adapters/system";
import { tokenStore } from "./adapters/tokenStore";
import { translator } from "./adapters/translator";
import { video } from "./adapters/video";
import { App } from "./App";
import { config } from "./config";

if (!config.apiUrl)
	throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

const adapters = {
	alert,
	crashReporter: createCrashReporter(),
	createPushGateway,
	datePicker,
	fileStore,
	googleSignIn: createGoogleSignIn(config),
	map,
	notifications: createNotifications(),
	Pager,
	printer,
	sharing,
	system,
	tokenStore,
	translator,
	video,
};

registerRootComponent(() => <App adapters={adapters} config={config} />);
