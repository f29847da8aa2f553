const createAppConfig = require('../app.config');
const { expo } = require('../app.json');

const appConfig = createAppConfig({ config: expo });

// The app's configuration, with asset paths relative to this directory.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('./assets/', '../assets/'));
