import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { create } from 'zustand';

type ViewRef = RefObject<View | null>;

interface ShownProblem {
  message: string;
  view: ViewRef;
  /** The content of the scroll area that it is in. */
  area: ViewRef | undefined;
}

// A form's button is in the footer, outside the area that scrolls, so the two meet in a store.
const useShownProblems = create<{ problems: ShownProblem[] }>(() => ({ problems: [] }));
const useScrollRequests = create<number>(() => 0);

const AreaContext = createContext<ViewRef | undefined>(undefined);

export const scrollToFirstProblem = (): void => useScrollRequests.setState((count) => count + 1);

/** The first of these messages that no `Problem` is showing. */
export const useUnshownMessage = (messages: string[]): string | undefined =>
  useShownProblems(({ problems }) =>
    messages.find((message) => !problems.some((problem) => problem.message === message)),
  );

/** Wraps a field or a card. While it is showing `message`, it can be scrolled to. */
export function Problem({
  message,
  ...props
}: ViewProps & { message: string | undefined }): ReactNode {
  const view = useRef<View>(null);
  const area = use(AreaContext);

  useLayoutEffect(() => {
    if (!message) return undefined;
    const problem = { message, view, area };
    useShownProblems.setState(({ problems }) => ({ problems: [...problems, problem] }));
    return () =>
      useShownProblems.setState(({ problems }) => ({
        problems: problems.filter((other) => other !== problem),
      }));
  }, [area, message]);

  return (
    <View ref={view} collapsable={false} testID={message ? 'problem' : undefined} {...props} />
  );
}

const MARGIN = 16;

const topWithin = (area: ViewRef, view: ViewRef): Promise<number> =>
  new Promise((resolve) => {
    if (area.current) view.current?.measureLayout(area.current, (_left, top) => resolve(top));
  });

/** Scrolling content that brings its topmost `Problem` into view when a form asks. */
export function ScrollArea({ className, children, ...props }: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const area = useRef<View>(null);
  const requests = useScrollRequests();

  useEffect(() => {
    async function scroll(): Promise<void> {
      const ours = useShownProblems.getState().problems.filter((problem) => problem.area === area);
      if (ours.length === 0) return;
      const tops = await Promise.all(ours.map(({ view }) => topWithin(area, view)));
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - MARGIN) });
    }
    // The messages take up room, so they are measured once they have been laid out.
    const frame = requestAnimationFrame(() => void scroll());
    return () => cancelAnimationFrame(frame);
  }, [requests]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={area} collapsable={false} className={className}>
        <AreaContext value={area}>{children}</AreaContext>
      </View>
    </ScrollView>
  );
}
