import { QuotaExceededError } from '../errors';

/** The space held by one upload in progress. */
type Reservation = {
  /** Throws if `byteCount` more bytes do not fit, or if the reservation has been released. */
  addBytes(byteCount: number): void;
  release(): void;
};

type Quota = {
  createReservation(): Reservation;
  /** `byteCount` is negative for a deletion. */
  addStoredBytes(byteCount: number): void;
  /** Replaces the running total with a measured one, which includes other servers' changes. */
  setStoredBytes(byteCount: number): void;
};

export function createQuota(limitBytes: number): Quota {
  let storedBytes = 0;
  let totalReservedBytes = 0;

  function createReservation(): Reservation {
    let reservedBytes = 0;
    let isReleased = false;

    function releaseReservation(): void {
      if (!isReleased) totalReservedBytes -= reservedBytes;
      isReleased = true;
    }

    return {
      addBytes(byteCount) {
        if (isReleased) throw new Error('the reservation has been released');
        if (storedBytes + totalReservedBytes + byteCount > limitBytes) {
          // Holding the space until the store has cleaned up would fail every other upload too.
          releaseReservation();
          throw new QuotaExceededError();
        }
        reservedBytes += byteCount;
        totalReservedBytes += byteCount;
      },
      release: releaseReservation,
    };
  }

  return {
    createReservation,
    addStoredBytes(byteCount) {
      storedBytes = Math.max(storedBytes + byteCount, 0);
    },
    setStoredBytes(byteCount) {
      storedBytes = byteCount;
    },
  };
}
