// A loss is detected within HEARTBEAT_INTERVAL_MS + 2 × CONTACT_TIMEOUT_MS + RETRY_DELAY_MS = 13.5 s.
const HEARTBEAT_INTERVAL_MS = 5000;
const RETRY_DELAY_MS = 500;
export const CONTACT_TIMEOUT_MS = 4000;

const LOSS_FAILURE_COUNT = 2;

type HeartbeatOptions = {
  /** Resolves within CONTACT_TIMEOUT_MS. */
  checkContact: () => Promise<boolean>;
  onContact: () => void;
  onLoss: () => void;
};

/** Checks at once and then periodically. Returns a function that stops the heartbeat. */
export function startHeartbeat({ checkContact, onContact, onLoss }: HeartbeatOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runCheck(): Promise<void> {
    const hasContact = await checkContact();
    if (isStopped) return;

    failureCount = hasContact ? 0 : failureCount + 1;
    timer = setTimeout(runCheck, failureCount === 1 ? RETRY_DELAY_MS : HEARTBEAT_INTERVAL_MS);
    if (hasContact) onContact();
    else if (failureCount === LOSS_FAILURE_COUNT) onLoss();
  }

  void runCheck();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
