import { MINUTE_MS, addDays, toInstant, utcDayAt } from '@hourwell/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { Dice as SeededRandom } from '../../dev/sample/Dice';
import { makeCaller, succeeded } from '../../server/test/support/caller';
import { at } from '../../server/test/support/clinic';

const CLIENT_COUNT = 6;
const RETRY_DELAY_MS = 25;
const PROGRESS_TIMEOUT_MS = 60_000;
const STARTS_PER_DAY = 17;
const BOOKABLE_DAY_COUNT = 80;
// More attempts than fit in a day, so that clients compete for the same times.
const BOOKING_ATTEMPTS_PER_DAY = 30;

/** Concurrent HTTP clients that book, complete, invoice and pay, and retry as the app does. */
export class LoadGenerator {
  /** The changes in every 200 reply. */
  acknowledgedChanges = [];
  conflictCount = 0;
  failedRequestCount = 0;
  private bookingAttemptCount = 0;
  private isRunning = false;
  private firstDay = addDays(utcDayAt(Date.now()), 2);

  /** `targets` are the server processes among which requests are distributed. */
  constructor(clinic, targets, seed) {
    this.clinic = clinic;
    this.targets = targets;
    this.random = new SeededRandom(seed);
  }

  start() {
    this.isRunning = true;
    const clients = Array.from({ length: CLIENT_COUNT }, async () => {
      while (this.isRunning) await this.runSession();
    });
    this.clientResults = Promise.allSettled(clients);
  }

  /** Waits until every client has a final reply, and rethrows the first unexpected one. */
  async stop() {
    this.isRunning = false;
    const failure = (await this.clientResults).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  async waitForWrites(writeCount) {
    const expectedCount = this.acknowledgedChanges.length + writeCount;
    await vi.waitFor(
      () => expect(this.acknowledgedChanges.length).toBeGreaterThanOrEqual(expectedCount),
      { timeout: PROGRESS_TIMEOUT_MS, interval: 5 },
    );
  }

  /** Repeats `sendRequest` on a random running process until the status is below 500. */
  async sendWithRetries(token, sendRequest) {
    const deadline = Date.now() + PROGRESS_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const { url } = this.random.pick(this.targets);
      if (url) {
        const reply = await sendRequest(makeCaller({ url }, token)).catch(() => undefined);
        if (reply?.status < 500) return reply;
        this.failedRequestCount++;
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`No reply below 500 within ${PROGRESS_TIMEOUT_MS} ms`);
  }

  private async sendCommand(type, input) {
    const key = this.random.uuid();
    const reply = await this.sendWithRetries(this.clinic.maya.token, (caller) =>
      caller.attempt(type, input, { key }),
    );
    if (reply.status === 200) this.acknowledgedChanges.push(reply.body);
    return reply;
  }

  private pickStart() {
    const dayIndex = Math.floor(this.bookingAttemptCount++ / BOOKING_ATTEMPTS_PER_DAY);
    const day = addDays(this.firstDay, dayIndex % BOOKABLE_DAY_COUNT);
    const offsetMs = this.random.between(0, STARTS_PER_DAY - 1) * 30 * MINUTE_MS;
    return toInstant(Date.parse(at(`${day} 09:00`)) + offsetMs);
  }

  /** Books a session. One in three stays scheduled; the others are completed, invoiced and paid. */
  private async runSession() {
    const { clinic, random } = this;
    const id = random.uuid();
    const bookingReply = await this.sendCommand('book', {
      id,
      clientId: clinic.client.id,
      serviceId: clinic.ids.individual,
      branchId: random.pick([clinic.ids.main, clinic.ids.annex]),
      start: this.pickStart(),
    });
    if (bookingReply.body.code === 'overlap') {
      this.conflictCount++;
      return;
    }
    succeeded(bookingReply);
    if (random.percent(33)) return;

    succeeded(await this.sendCommand('complete', { id }));
    const invoiceInput = { id: random.uuid(), appointmentIds: [id] };
    const [invoice] = succeeded(await this.sendCommand('issueInvoice', invoiceInput)).invoices;
    // Half of the total, so that a payment applied twice would not be refused as an overpayment.
    succeeded(await this.sendCommand('addPayment', clinic.payment(invoice, invoice.total / 2)));
  }
}
