import type { Context } from '../context';
import { SECOND } from '../time';
import { saveDeliveries, type Delivery } from './deliveries';

const SAVE_EVERY_MS = SECOND;
const BATCH = 500;

/** What may wait in memory while the database is away. */
const MOST_WAITING = 100_000;

/** Gathers deliveries in memory and saves them in batches, so that serving audio never waits for counting it. */
export class DeliveryLog {
  private readonly waiting = new Map<string, Delivery>();
  private readonly timer = setInterval(() => void this.save(), SAVE_EVERY_MS).unref();
  private saving?: Promise<void>;

  constructor(private readonly ctx: Context) {}

  add(delivery: Delivery): void {
    const key = `${delivery.episodeId} ${delivery.address} ${delivery.userAgent}`;
    const known = this.waiting.get(key);
    if (known) known.ranges.push(...delivery.ranges);
    else if (this.waiting.size < MOST_WAITING) this.waiting.set(key, delivery);
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.saving;
    await this.save();
  }

  private save(): Promise<void> {
    return (this.saving ??= this.saveWaiting().finally(() => (this.saving = undefined)));
  }

  private async saveWaiting(): Promise<void> {
    const unsaved = [...this.waiting.values()];
    this.waiting.clear();
    try {
      while (unsaved.length > 0) {
        await saveDeliveries(this.ctx, unsaved.slice(0, BATCH));
        unsaved.splice(0, BATCH);
      }
    } catch (err) {
      this.ctx.log.warn({ err, plays: unsaved.length }, 'could not save plays, and will try again');
      for (const delivery of unsaved) this.add(delivery);
    }
  }
}
