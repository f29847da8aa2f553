import type { PresentedPush, PushGateway, PushListener } from '@/platform/app-services';

export class FakePushGateway implements PushGateway {
  badgeCount = 0;
  presentedPushes: PresentedPush[] = [];
  private readonly listeners = new Set<PushListener>();
  private pendingRefId: string | null = null;

  /** A null `token` simulates a denied permission. */
  constructor(private readonly token: string | null) {}

  async register(): Promise<string | null> {
    return this.token;
  }

  onReceive(listener: PushListener): () => void {
    this.listeners.add(listener);
    if (this.pendingRefId !== null) {
      this.simulateTap(this.pendingRefId);
    }
    return () => this.listeners.delete(listener);
  }

  setBadgeCount(count: number): void {
    this.badgeCount = count;
  }

  async listPresentedPushes(): Promise<PresentedPush[]> {
    return this.presentedPushes;
  }

  async dismissPush(id: string): Promise<void> {
    this.presentedPushes = this.presentedPushes.filter((push) => push.id !== id);
  }

  simulateTap(refId: string): void {
    this.pendingRefId = this.listeners.size === 0 ? refId : null;
    this.listeners.forEach((listener) => listener({ refId }));
  }
}
