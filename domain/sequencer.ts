/** Orders the responses to requests that can overlap and finish out of order. */
export function createSequencer() {
  let lastSentNumber = 0;
  let lastAcceptedNumber = 0;

  return {
    /** Returns the sequence number of a new request. */
    startRequest: () => ++lastSentNumber,

    /** Returns false if the response to a later request has already been accepted. */
    acceptResponse(sequenceNumber: number): boolean {
      if (sequenceNumber < lastAcceptedNumber) return false;
      lastAcceptedNumber = sequenceNumber;
      return true;
    },
  };
}
