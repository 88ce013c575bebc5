/**
 * For a failure that the app carries on from and the member can do nothing about. It goes to the
 * phone's own log: nothing is sent to a crash service.
 */
export function noteFault(fault: unknown): undefined {
  console.warn(fault instanceof Error ? fault.message : fault);
}
