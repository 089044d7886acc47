const {
	name,
	slug,
	platforms,
	orientation,
	userInterfaceStyle,
} = require("../../app.config");

// Expo Go has a Google Maps key of its own.
module.exports = {
	name,
	slug,
	platforms,
	orientation,
	userInterfaceStyle,
	extra: { hasGoogleMapsKey: true },
};
