import { CommonActions } from '@react-navigation/native';
import type { InboxNotice } from '@townbell/contract/notices';
import { useEffect, useEffectEvent } from 'react';
import { useMarkRead, useNewestNotices } from '../../api/notices';
import { useAppNavigation } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { lookOf } from './looks';

/** Opens a notice's subject, and marks the notice read. */
export function useOpenNotice(): (notice: InboxNotice) => void {
  const navigation = useAppNavigation();
  const { markOne } = useMarkRead();
  return (notice) => {
    markOne(notice);
    const { name, params } = lookOf(notice).opens(notice.subject?.id ?? '');
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  };
}

/** Opens the subject of each notification that is tapped. */
export function useNotificationTaps(): void {
  const navigation = useAppNavigation();
  const { notifier } = useDevice();
  const { items } = useNewestNotices();
  const open = useOpenNotice();

  const onTap = useEffectEvent((noticeId: string) => {
    const notice = items.find(({ id }) => id === noticeId);
    if (notice) open(notice);
    else navigation.navigate('Inbox');
  });
  useEffect(() => notifier.onNoticeOpened((noticeId) => onTap(noticeId)), [notifier]);
}
