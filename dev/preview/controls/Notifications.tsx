import { formatInLagos, SECOND } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BACKGROUND_TURN, type BrowserPhone } from '../phone/browser-phone.ts';
import { Section, Switch } from './parts.tsx';

interface CardProps {
  caption: string;
  words: { title: string; body: string };
  onTap: () => void;
}

function Card({ caption, words, onTap }: CardProps): ReactNode {
  return (
    <button className="item" onClick={onTap}>
      <small>{caption}</small>
      <b>{words.title}</b>
      <br />
      {words.body}
    </button>
  );
}

export function Notifications({ phone: { state, taps } }: { phone: BrowserPhone }): ReactNode {
  const { allowsNotifications, wasAskedToNotify, isAppInFront, notifications, reminders } =
    useStore(state);

  function openNotice(noticeId: string): void {
    state.setState({
      isAppInFront: true,
      notifications: notifications.filter((each) => each.noticeId !== noticeId),
    });
    taps.onNotification.emit(noticeId);
  }

  function openEvent(eventId: string): void {
    state.setState({ isAppInFront: true });
    taps.onReminder.emit(eventId);
  }

  return (
    <Section title="Notifications">
      <Switch
        label="Allow notifications"
        hint={wasAskedToNotify ? undefined : 'This turns on when the app asks.'}
        isOn={wasAskedToNotify && allowsNotifications}
        onChange={(isOn) => state.setState({ wasAskedToNotify: true, allowsNotifications: isOn })}
      />
      <Switch
        label="Put the app in the background"
        hint={`Only then does it notify. It looks every ${BACKGROUND_TURN / SECOND} seconds.`}
        isOn={!isAppInFront}
        onChange={(isOn) => state.setState({ isAppInFront: !isOn })}
      />
      {notifications.map(({ noticeId, ...words }) => (
        <Card
          key={noticeId}
          caption="Notification"
          words={words}
          onTap={() => openNotice(noticeId)}
        />
      ))}
      {reminders.map(({ eventId, at, ...words }) => (
        <Card
          key={`${eventId} ${at}`}
          caption={`Reminder set for ${formatInLagos(at, 'EEE d MMM, HH:mm')}`}
          words={words}
          onTap={() => openEvent(eventId)}
        />
      ))}
    </Section>
  );
}

/** Covers the app while it is in the background. */
export function AwayScreen({ phone: { state } }: { phone: BrowserPhone }): ReactNode {
  const { isAppInFront } = useStore(state);
  if (isAppInFront) return null;
  return (
    <div className="away">
      Townbell is in the background.
      <button onClick={() => state.setState({ isAppInFront: true })}>Open Townbell</button>
    </div>
  );
}
