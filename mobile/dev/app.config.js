const appConfig = require('../app.json');

// The app's configuration, with asset paths relative to this directory.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('./assets/', '../assets/'));
