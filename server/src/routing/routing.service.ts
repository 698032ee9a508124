import type { RouteRequest } from '@downwind/routing';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiError } from '../common/api-error.js';
import { logError } from '../common/error-log.js';
import { type Config, InjectConfig } from '../config/config.js';
import { RegionsService } from '../regions/regions.service.js';
import type { RouteTaskResult, RouteWorkerData } from './route-task.js';

export const ROUTE_WORKER_URL = Symbol('RouteWorkerUrl');

/** Calculates routes in worker threads, so that no search blocks the relay's event loop. */
@Injectable()
export class RoutingService implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly logger = new Logger(RoutingService.name);
  private readonly reportedPackageErrors = new Set<string>();
  private pool!: Piscina<RouteRequest, RouteTaskResult>;

  constructor(
    @InjectConfig() private readonly config: Config,
    @Inject(ROUTE_WORKER_URL) private readonly workerUrl: URL,
    private readonly regionsService: RegionsService,
  ) {}

  onApplicationBootstrap(): void {
    const workerData: RouteWorkerData = { packagePaths: this.regionsService.getPackagePaths() };
    this.pool = new Piscina({
      filename: this.workerUrl.href,
      workerData,
      minThreads: this.config.ROUTE_WORKER_COUNT,
      maxThreads: this.config.ROUTE_WORKER_COUNT,
    });
    this.pool.on('error', (error) => logError('Route worker failed', error));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }

  /** Returns a Route as JSON text. */
  async getRouteJson(request: RouteRequest): Promise<string> {
    const { outcome, packageErrors } = await this.runTask(request);
    for (const message of packageErrors) this.reportPackageError(message);
    if (outcome.kind === 'error') throw new ApiError(outcome.code, outcome.message);
    return outcome.routeJson;
  }

  private async runTask(request: RouteRequest): Promise<RouteTaskResult> {
    const { ROUTE_QUEUE_LIMIT, ROUTE_TIMEOUT_MS } = this.config;
    if (this.pool.queueSize >= ROUTE_QUEUE_LIMIT) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${ROUTE_QUEUE_LIMIT} waiting route requests`,
      );
    }
    // The timeout includes the wait in the queue. The pool replaces a thread that exceeds it.
    const signal = AbortSignal.timeout(ROUTE_TIMEOUT_MS);
    try {
      return await this.pool.run(request, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      logError('Route request timed out', error);
      throw new ApiError('service_unavailable', `No route was found within ${ROUTE_TIMEOUT_MS} ms`);
    }
  }

  private reportPackageError(message: string): void {
    if (this.reportedPackageErrors.has(message)) return;
    this.reportedPackageErrors.add(message);
    this.logger.error(`Skipped a corrupt region package: ${message}`);
  }
}
