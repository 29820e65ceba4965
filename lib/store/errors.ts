/** `newerFormat`: a later version of the app wrote the store, and this one must not touch it. */
export type StorageFault = "unreadable" | "unwritable" | "newerFormat";

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, cause?: unknown) {
    super(`The device's storage failed: ${fault}`, { cause });
    this.fault = fault;
  }
}
