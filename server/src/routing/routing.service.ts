import type { RouteRequest } from '@downwind/routing';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '../common/api-error.js';
import { logError } from '../common/error-log.js';
import { type Config, InjectConfig } from '../config/config.js';
import { RegionsService } from '../regions/regions.service.js';
import type { RouteTaskResult, RouteWorkerData } from './route-task.js';

export const ROUTE_WORKER_URL = Symbol('RouteWorkerUrl');

/** A search yields its core to the relay's thread. Only Linux sets this priority per thread. */
const WORKER_NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

/** Calculates routes in worker threads, so that no search blocks the relay's event loop. */
@Injectable()
export class RoutingService implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly logger = new Logger(RoutingService.name);
  private readonly reportedPackageErrors = new Set<string>();
  /** Requests wait here instead of in the pool, which would start a search however late it is. */
  private readonly queue: LimitFunction;
  private pool!: Piscina<RouteRequest, RouteTaskResult>;

  constructor(
    @InjectConfig() private readonly config: Config,
    @Inject(ROUTE_WORKER_URL) private readonly workerUrl: URL,
    private readonly regionsService: RegionsService,
  ) {
    this.queue = pLimit(config.ROUTE_WORKER_COUNT);
  }

  onApplicationBootstrap(): void {
    const workerData: RouteWorkerData = { packagePaths: this.regionsService.getPackagePaths() };
    this.pool = new Piscina({
      filename: this.workerUrl.href,
      workerData,
      minThreads: this.config.ROUTE_WORKER_COUNT,
      maxThreads: this.config.ROUTE_WORKER_COUNT,
      niceIncrement: WORKER_NICE_INCREMENT,
    });
    this.pool.on('error', (error) => logError('Route worker failed', error));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }

  /** Returns a Route as JSON, compressed with gzip. */
  async getGzippedRoute(request: RouteRequest): Promise<Uint8Array> {
    const { outcome, packageErrors } = await this.enqueueTask(request);
    for (const message of packageErrors) this.reportPackageError(message);
    if (outcome.kind === 'error') throw new ApiError(outcome.code, outcome.message);
    return outcome.gzippedJson;
  }

  private enqueueTask(request: RouteRequest): Promise<RouteTaskResult> {
    const { ROUTE_QUEUE_LIMIT } = this.config;
    if (this.queue.pendingCount >= ROUTE_QUEUE_LIMIT) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${ROUTE_QUEUE_LIMIT} waiting route requests`,
      );
    }
    const enqueuedAtMs = performance.now();
    return this.queue(() => this.runTask(request, performance.now() - enqueuedAtMs));
  }

  /**
   * The timeout includes `waitedMs`. A search that exceeds it loses its thread and that thread's
   * page cache, so none starts with less than half of the time left.
   */
  private async runTask(request: RouteRequest, waitedMs: number): Promise<RouteTaskResult> {
    const { ROUTE_TIMEOUT_MS } = this.config;
    const maxWaitMs = ROUTE_TIMEOUT_MS / 2;
    if (waitedMs > maxWaitMs) {
      throw new ApiError('service_unavailable', `No route worker was free within ${maxWaitMs} ms`);
    }
    // `AbortSignal.timeout` cannot be canceled, so every request would stay in memory until then.
    const controller = new AbortController();
    const { signal } = controller;
    const timeout = setTimeout(() => controller.abort(), ROUTE_TIMEOUT_MS - waitedMs);
    try {
      return await this.pool.run(request, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      logError('Route request timed out', error);
      throw new ApiError('service_unavailable', `No route was found within ${ROUTE_TIMEOUT_MS} ms`);
    } finally {
      clearTimeout(timeout);
    }
  }

  private reportPackageError(message: string): void {
    if (this.reportedPackageErrors.has(message)) return;
    this.reportedPackageErrors.add(message);
    this.logger.error(`Skipped a corrupt region package: ${message}`);
  }
}
