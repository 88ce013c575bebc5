import { useState } from 'react';
import type { KeptFile } from '../device/device';
import { messageOf } from '../network/api-error';
import { useDevice } from '../session/context';
import { chooseDocument } from './photos/pickers';

type Preview<Report> = Report & { file: KeptFile };

interface FilePreview<Report> {
  preview: Preview<Report> | undefined;
  setPreview: (preview: Preview<Report>) => void;
  /** Why the last file that was chosen has no preview. */
  problem: string | undefined;
  choose: () => Promise<void>;
}

/** The first half of an import: the user picks a file, and the server says what it holds. */
export function useFilePreview<Report>(
  read: (file: KeptFile) => Promise<Report>,
): FilePreview<Report> {
  const device = useDevice();
  const [preview, setPreview] = useState<Preview<Report>>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    // Phones disagree about a CSV's type, so any file can be picked and the server judges it.
    const [file] = await chooseDocument(device, '*/*');
    if (!file) return;
    setPreview(undefined);
    setProblem(undefined);
    try {
      setPreview({ ...(await read(file)), file });
    } catch (error) {
      setProblem(messageOf(error));
    }
  }

  return { preview, setPreview, problem, choose };
}
