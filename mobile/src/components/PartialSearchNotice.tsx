import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import type { NameSearch } from '../api/name-search';
import { Notice } from './ui/Notice';

/** Says when a search could not reach the names that only the server holds. */
export function PartialSearchNotice({
  searchedOnly,
}: Pick<NameSearch<unknown>, 'searchedOnly'>): ReactNode {
  if (searchedOnly === undefined) return null;
  return (
    <Notice
      tone="caution"
      text={`Only the ${formatNumber(searchedOnly)} names on this phone were searched. The rest need a signal.`}
    />
  );
}
