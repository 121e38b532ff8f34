import type { errors } from '@/locales/en/errors';

/** A failure on the device itself. `errorMessage` has a sentence for its code. */
export class DeviceError extends Error {
  constructor(
    readonly code: keyof typeof errors,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}
