import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../session/context';
import { Line, type LineFilters, type LineKind, type LineState } from './line';
import { useRefetchOn } from './reports';

export interface OpenLine<Report> extends LineState<Report> {
  fill: () => Promise<void>;
  skip: () => void;
  checkAgain: () => Promise<void>;
}

/** Keeps an officer in a line for as long as the screen is mounted. */
export function useLine<Report>(kind: LineKind<Report>, filters: LineFilters): OpenLine<Report> {
  const { api, outbox } = useUserSession();
  const [line] = useState(() => new Line(kind, api, outbox, filters));
  useEffect(() => line.open(), [line]);
  const fill = (): Promise<void> => line.fill();
  useRefetchOn(({ type }) => kind.growsOn.includes(type), { refetch: fill });
  return {
    ...useStore(line.state),
    fill,
    skip: () => line.skip(),
    checkAgain: () => line.checkAgain(),
  };
}
