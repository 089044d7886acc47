import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { App } from "../../App";
import { createDevConfig } from "../config";
import { browserFileStore } from "../fakes/browser/fileStore";
import { browserMap } from "../fakes/browser/map";
import {
	browserAlert,
	browserNotifications,
	browserPrinter,
	browserSharing,
	browserSystem,
	browserTokenStore,
} from "../fakes/browser/system";
import { browserDatePicker, BrowserPager, browserVideo } from "../fakes/browser/views";
import { DialogHost } from "../fakes/dialog";
import { createFakeVendorAdapters } from "../fakes/vendorAdapters";

// The bottom sheet's text input calls this function, which react-native-web lacks.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const config = createDevConfig(window.location.hostname);

const adapters = {
	...createFakeVendorAdapters(config),
	alert: browserAlert,
	datePicker: browserDatePicker,
	fileStore: browserFileStore,
	map: browserMap,
	notifications: browserNotifications,
	Pager: BrowserPager,
	printer: browserPrinter,
	sharing: browserSharing,
	system: browserSystem,
	tokenStore: browserTokenStore,
	video: browserVideo,
};

registerRootComponent(() => (
	<>
		<App adapters={adapters} config={config} />
		<DialogHost />
	</>
));
