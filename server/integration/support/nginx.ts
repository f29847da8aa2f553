import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCertificate } from './certificate.js';
import { findFreePort } from './programs.js';

const SHIPPED_CONFIG_URL = new URL('../../../deploy/nginx.conf', import.meta.url);

/** Like Debian's main file, logs every URL unless the included file prevents it. */
function buildMainConfig(directory) {
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (moduleName) => `${moduleName}_temp_path ${directory}/${moduleName};`,
  );
  return `
    daemon off;
    pid ${directory}/nginx.pid;
    error_log ${directory}/baylight.log;
    events {}
    http {
      include /etc/nginx/mime.types;
      access_log ${directory}/baylight.log;
      ${temporaryPaths.join('\n')}
      include ${directory}/baylight.conf;
    }`;
}

/** Runs nginx with deploy/nginx.conf, in which it replaces only addresses and paths. */
export async function startNginx(deployment, servers, webDirectory) {
  const { directory } = deployment;
  const { certificatePath } = createCertificate(directory);
  const [apiPort, webPort, httpPort] = await Promise.all(Array.from({ length: 3 }, findFreePort));
  const config = (await readFile(SHIPPED_CONFIG_URL, 'utf8'))
    .replace('server 127.0.0.1:3001 ', `server ${new URL(servers[0].url).host} `)
    .replace('server 127.0.0.1:3002 ', `server ${new URL(servers[1].url).host} `)
    .replace('listen 443', `listen 127.0.0.1:${apiPort}`)
    .replace('listen 443', `listen 127.0.0.1:${webPort}`)
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('/srv/baylight/mobile/dist', webDirectory)
    .replaceAll(/\/etc\/baylight|\/var\/log\/nginx/g, directory);
  await writeFile(join(directory, 'baylight.conf'), config);
  await writeFile(join(directory, 'nginx.conf'), buildMainConfig(directory));
  await deployment.startProgram('nginx', ['-c', join(directory, 'nginx.conf')], { port: httpPort });
  return {
    apiUrl: `https://127.0.0.1:${apiPort}`,
    webUrl: `https://127.0.0.1:${webPort}`,
    certificate: await readFile(certificatePath),
    readLog: () => readFile(join(directory, 'baylight.log'), 'utf8'),
  };
}
