import { parseEnvironment } from './common/config.js';
import { TimeZonesService } from './common/time-zones/time-zones.service.js';
import { createApp } from './create-app.js';
import { createProductionDependencies } from './production-dependencies.js';

const environment = parseEnvironment(process.env);
const app = await createApp(createProductionDependencies(environment));
app.enableShutdownHooks();
// The first call unpacks every zone, which would delay the first requests.
app.get(TimeZonesService).getOffsets();
await app.listen(environment.PORT);
