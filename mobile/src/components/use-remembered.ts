import { useState } from 'react';
import { logError } from '../device/log';
import { useUserSession } from '../session/context';

/** Like `useState`, but the user's choice is still there when they come back, even after a restart. */
export function useRemembered<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const { drafts } = useUserSession();
  const address = { name: `Remembered${name}` };
  const [value, setValue] = useState(drafts.get(address)?.value as Value | undefined);

  function remember(chosen: Value): void {
    setValue(chosen);
    drafts.save(address, { value: chosen }).catch(logError);
  }
  return [value, remember];
}
