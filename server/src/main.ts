import { parseEnvironment } from './common/config.js';
import { preloadFontTables } from './common/pdf/pdf-fonts.js';
import { createApp } from './create-app.js';
import { createProductionDependencies } from './production-dependencies.js';

const environment = parseEnvironment(process.env);
preloadFontTables();
const app = await createApp(createProductionDependencies(environment));
app.enableShutdownHooks();
await app.listen(environment.PORT);
