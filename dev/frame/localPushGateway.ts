import type { Push } from '@domain/pushes';
import type { PushGateway, PushHandler } from '@/platform/push';

/** Emits pushes on the device itself, with no server involved. */
export class LocalPushGateway implements PushGateway {
  private handleMessage: PushHandler | undefined;
  private isRegistered = false;
  private wrappedGateway: PushGateway | undefined;

  async emitPush(push: Push): Promise<void> {
    if (this.isRegistered) {
      await this.handleMessage?.({ kind: 'push', push });
    }
  }

  onMessage(handler: PushHandler): void {
    this.handleMessage = handler;
    this.wrappedGateway?.onMessage(handler);
  }

  register(token: string): void {
    this.isRegistered = true;
    this.wrappedGateway?.register(token);
  }

  unregister(): void {
    this.isRegistered = false;
    this.wrappedGateway?.unregister();
  }

  /** Also delivers the messages of `gateway`. */
  wrapGateway(gateway: PushGateway): this {
    this.wrappedGateway = gateway;
    return this;
  }
}
