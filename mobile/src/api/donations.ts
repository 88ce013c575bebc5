import { useQuery } from '@tanstack/react-query';
import type {
  Donation,
  LedgerDetail,
  LedgerEntry,
  LedgerQuery,
  LedgerTotals,
  NewDonation,
  ProcessorName,
} from '@townbell/contract/donations';
import type { PointsEntry } from '@townbell/contract/points';
import { HOUR, SECOND } from '@townbell/contract/time';
import { useCallback, useState } from 'react';
import { useUserSession } from '../session/context';
import {
  keyOf,
  queryFor,
  useListRead,
  usePagedRead,
  useRead,
  type PagedRead,
  type Read,
  type Source,
} from './reading';
import { useSend } from './sending';

const POLL_EVERY = 4 * SECOND;
/** After this many polls, live events and returning to the app do the asking. */
const MOST_POLLS = 45;
/** A payer who leaves for a bank app or USSD is asked after for this long. */
const STILL_RECENT = HOUR;

const HISTORY: Source = { topic: 'donations', path: '/me/donations' };
const donationAt = (reference: string): Source => ({
  topic: 'donations',
  path: `/donations/${reference}`,
});

export const useProcessors = (): Read<ProcessorName[]> =>
  useListRead({ topic: 'donations', path: '/processors' });

export const useDonationHistory = (): PagedRead<Donation> =>
  usePagedRead(HISTORY, { staleTime: 0 });

export const useDonation = (reference: string): Read<Donation> =>
  useRead<Donation>(donationAt(reference), {
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status !== 'success' && state.dataUpdateCount < MOST_POLLS && POLL_EVERY,
  });

/** The reference of the last checkout is kept like a draft, so that it outlives the app. */
const LAST_CHECKOUT = { name: 'DonationResult' };

export function useStartDonation(): (wanted: NewDonation) => Promise<Donation> {
  const { drafts, queryClient } = useUserSession();
  const send = useSend();
  return async (wanted) => {
    const donation = await send<Donation>('post', '/donations', wanted);
    await drafts.save(LAST_CHECKOUT, { reference: donation.reference, startedAt: Date.now() });
    queryClient.setQueryData(keyOf(donationAt(donation.reference)), donation);
    return donation;
  };
}

/** The donation whose checkout was open when the app last ended. The server is asked about it again. */
export function useInterruptedDonation(): { donation: Donation | undefined; forget: () => void } {
  const { api, drafts } = useUserSession();
  const [reference, setReference] = useState(() => {
    const last = drafts.get(LAST_CHECKOUT) as { reference: string; startedAt: number } | undefined;
    return last && Date.now() - last.startedAt < STILL_RECENT ? last.reference : '';
  });
  const { data } = useQuery({
    ...queryFor<Donation>(api, donationAt(reference)),
    enabled: reference !== '',
    staleTime: 0,
  });
  return { donation: data, forget: () => setReference('') };
}

export function useForgetCheckout(): () => Promise<void> {
  const { drafts } = useUserSession();
  return useCallback(() => drafts.forget(LAST_CHECKOUT), [drafts]);
}

export const useLedger = (view: LedgerQuery['view']): PagedRead<LedgerEntry> =>
  usePagedRead({ topic: 'donations', path: '/ledger', params: { view } });

export const useLedgerTotals = (): Read<LedgerTotals> =>
  useRead({ topic: 'donations', path: '/ledger/totals' });

export const useLedgerDetail = (id: string): Read<LedgerDetail> =>
  useRead({ topic: 'donations', path: `/ledger/${id}` }, { staleTime: 0 });

interface LedgerTools {
  dealWith: (entry: LedgerEntry) => Promise<LedgerDetail>;
  takeBack: (awardId: string) => Promise<PointsEntry>;
}

export function useLedgerTools(): LedgerTools {
  const send = useSend('donations', 'admin');
  return {
    dealWith: ({ id, flag }) => send('post', `/ledger/${id}/dealt-with`, { flag }),
    takeBack: (awardId) => send('post', `/points/${awardId}/reversal`),
  };
}
