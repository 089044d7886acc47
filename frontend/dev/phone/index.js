import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { alert } from "../../adapters/alert";
import { datePicker } from "../../adapters/datePicker";
import { fileStore } from "../../adapters/fileStore";
import { map } from "../../adapters/map";
import { createNotifications } from "../../adapters/notifications";
import { Pager } from "../../adapters/Pager";
import { printer } from "../../adapters/printer";
import { sharing } from "../../adapters/sharing";
import { system } from "../../adapters/system";
import { tokenStore } from "../../adapters/tokenStore";
import { video } from "../../adapters/video";
import { App } from "../../App";
import { createDevConfig } from "../config";
import { DialogHost } from "../fakes/dialog";
import { createFakeVendorAdapters } from "../fakes/vendorAdapters";

// The dev server runs on the machine that serves this bundle.
const config = createDevConfig(Constants.expoConfig.hostUri.split(":")[0]);

const adapters = {
	...createFakeVendorAdapters(config),
	alert,
	datePicker,
	fileStore,
	map,
	notifications: createNotifications(),
	Pager,
	printer,
	sharing,
	system,
	tokenStore,
	video,
};

registerRootComponent(() => (
	<>
		<App adapters={adapters} config={config} />
		<DialogHost />
	</>
));
