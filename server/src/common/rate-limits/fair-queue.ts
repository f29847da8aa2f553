import pLimit, { type LimitFunction } from 'p-limit';

interface TenantQueue {
  limit: LimitFunction;
  operationCount: number;
}

/** Runs one operation per tenant at a time. Tenants that wait for a slot are served round-robin. */
export class FairQueue {
  private readonly queuesByTenantId = new Map<string, TenantQueue>();
  private readonly sharedLimit: LimitFunction;

  constructor(slotCount: number) {
    this.sharedLimit = pLimit(slotCount);
  }

  /** Counts the running and waiting operations. */
  countAllOperations(): number {
    const queues = [...this.queuesByTenantId.values()];
    return queues.reduce((sum, { operationCount }) => sum + operationCount, 0);
  }

  countTenantOperations(tenantId: string): number {
    return this.queuesByTenantId.get(tenantId)?.operationCount ?? 0;
  }

  async runOperation<Result>(tenantId: string, operation: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByTenantId.get(tenantId) ?? { limit: pLimit(1), operationCount: 0 };
    this.queuesByTenantId.set(tenantId, queue);
    queue.operationCount += 1;
    try {
      return await queue.limit(() => this.sharedLimit(operation));
    } finally {
      queue.operationCount -= 1;
      if (queue.operationCount === 0) {
        this.queuesByTenantId.delete(tenantId);
      }
    }
  }
}
