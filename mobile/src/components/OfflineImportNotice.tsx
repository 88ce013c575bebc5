import type { ReactNode } from 'react';
import { useIsOnline } from '../session/context';
import { Notice } from './ui/Notice';

/** The server reads the file, so unlike field work an import cannot wait in the outbox. */
export function OfflineImportNotice(): ReactNode {
  if (useIsOnline()) return null;
  return <Notice tone="caution" text="An import needs signal. It is not kept to send later." />;
}
