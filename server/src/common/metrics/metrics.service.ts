import { Injectable } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Database } from '../database/database.js';
import { getQueueAgeSeconds } from './metrics.repository.js';

const SEND_CHANNELS = ['sms', 'push', 'email'] as const;

interface Sender<Arguments extends unknown[], Result> {
  send(...sendArguments: Arguments): Promise<Result>;
}

/** The Prometheus metrics of this process. No label holds a URL, an ID or personal data. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  private readonly requestDuration = new Histogram({
    name: 'baylight_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  private readonly failedSendCounter = new Counter({
    name: 'baylight_failed_sends_total',
    help: 'Failed attempts to send a message',
    labelNames: ['channel'],
    registers: [this.registry],
  });

  constructor(database: Database) {
    const { pool } = database;
    // Prometheus does not see the first increase of a series that starts at 1.
    SEND_CHANNELS.forEach((channel) => this.failedSendCounter.inc({ channel }, 0));
    this.registerGauge('pool_connections', 'Open pool connections', () => pool.totalCount);
    this.registerGauge('pool_idle_connections', 'Idle pool connections', () => pool.idleCount);
    this.registerGauge(
      'pool_waiting_requests',
      'Requests that wait for a pool connection',
      () => pool.waitingCount,
    );
    this.registerGauge(
      'queue_age_seconds',
      'Waiting time of the oldest due task; NaN while the database is unreachable',
      () => getQueueAgeSeconds(database).catch(() => NaN),
    );
  }

  /** `getValue` is called on each scrape. */
  registerGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    const gauge = new Gauge({
      name: `baylight_${name}`,
      help,
      registers: [],
      async collect(): Promise<void> {
        this.set(await getValue());
      },
    });
    this.registry.registerMetric(gauge);
  }

  /** Returns a sender that delegates to `sender` and counts its failures. */
  instrumentSender<Arguments extends unknown[], Result>(
    channel: (typeof SEND_CHANNELS)[number],
    sender: Sender<Arguments, Result>,
  ): Sender<Arguments, Result> {
    return {
      send: (...sendArguments) =>
        sender.send(...sendArguments).catch((error: unknown) => {
          this.failedSendCounter.inc({ channel });
          throw error;
        }),
    };
  }

  createRequestTimer(): RequestHandler {
    return (request, response, next) => {
      const stopTimer = this.requestDuration.startTimer({ method: request.method });
      response.once('finish', () => {
        stopTimer({ route: request.route?.path ?? 'unmatched', status: response.statusCode });
      });
      next();
    };
  }
}
