/**
 * For a failure that the app carries on from and the user can do nothing about. It goes to the
 * phone's own log: nothing is sent to a crash service.
 */
export function logError(fault: unknown): undefined {
  console.warn(fault instanceof Error ? fault.message : fault);
}
