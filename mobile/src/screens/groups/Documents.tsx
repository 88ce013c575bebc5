import type { SupportGroup } from '@townbell/contract/groups';
import type { ReactNode } from 'react';
import { useShareFile } from '../../api/sending';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Heading } from '../../components/ui/Heading';
import { FileTextIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';

/** What each document is called, by its URL. PDFs and photos are counted apart, as they are shown. */
export function documentLabels({ documentUrls, pdfUrls }: SupportGroup): Record<string, string> {
  const photoUrls = documentUrls.filter((url) => !pdfUrls.includes(url));
  const numbered = (noun: string, urls: string[]): [string, string][] =>
    urls.map((url, index) => [url, `${noun} ${index + 1}`]);
  return Object.fromEntries([...numbered('PDF', pdfUrls), ...numbered('Photo', photoUrls)]);
}

export function Documents({
  group: { documentUrls, pdfUrls, documentCount },
}: {
  group: SupportGroup;
}): ReactNode {
  const shareFile = useShareFile();
  if (documentCount === 0) return null;
  return (
    <>
      <Heading title="Documents" />
      {pdfUrls.map((url, index) => (
        <RowCard
          key={url}
          icon={FileTextIcon}
          title={`Open PDF ${index + 1}`}
          tail={<Chevron />}
          onPress={() =>
            shareFile(url, { fileName: 'group-document.pdf', mimeType: 'application/pdf' })
          }
        />
      ))}
      <PhotoStrip
        noun="document"
        photoUrls={documentUrls.filter((url) => !pdfUrls.includes(url))}
        photoCount={documentCount - pdfUrls.length}
      />
    </>
  );
}
