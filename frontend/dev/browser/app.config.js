const { name, slug, userInterfaceStyle } = require("../../app.config");

module.exports = { name, slug, userInterfaceStyle, platforms: ["web"] };
