import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Config } from '../config.js';
import { Metrics } from './metrics.service.js';

/** Serves `/metrics` on a port of its own, so that the API's reverse proxy cannot publish it. */
@Injectable()
export class MetricsServer implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(MetricsServer.name);
  private readonly server = createServer((request, response) => {
    this.sendMetrics(request, response).catch((error: unknown) => {
      this.logger.error(error);
      response.writeHead(500).end();
    });
  });

  constructor(
    private readonly config: Config,
    private readonly metrics: Metrics,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.config.metricsAddress) {
      await once(this.server.listen(this.config.metricsAddress), 'listening');
    }
  }

  onModuleDestroy(): void {
    this.server.close().closeAllConnections();
  }

  private async sendMetrics(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url !== '/metrics') {
      response.writeHead(404).end();
      return;
    }
    const { registry } = this.metrics;
    const body = await registry.metrics();
    response.writeHead(200, { 'Content-Type': registry.contentType }).end(body);
  }
}
