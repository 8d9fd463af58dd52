import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** From this width of the window, the tabs are a rail and a case opens beside its list. */
export const WIDE_FROM = 1000;
export const RAIL_WIDTH = 104;
const LIST_WIDTH = { least: 400, most: 560 };
/** What the list leaves to the case before it grows. */
const CASE_WIDTH = 760;
const TWO_COLUMNS_FROM = 660;

const CASE_LISTS = ['Home', 'Cases', 'History', 'FilteredCases'];
const CASE_SCREENS = ['CaseDetail', 'CaseAction'];

/** Where a screen stands in a wide window. */
export interface Pane {
  /** The points that the screen has. */
  width: number;
  /** What a list of cases takes of them. */
  listWidth: number;
  /** True for a case that stands beside its list. */
  isBesideList?: boolean;
  /** For a list: the case that stands beside it. */
  beside?: {
    caseId: string;
    /** Puts another case in its place, so that Back still leads to the list. */
    replace(caseId: string): void;
    /** Goes back from the list, past the case. */
    leaveList(): void;
  };
}

/** Null in a narrow window, and before there is a membership. */
export const PaneContext = createContext<Pane | null>(null);

export function usePane(): Pane | null {
  return use(PaneContext);
}

/** Whether the screen can be seen: it is in front, or it is the list beside the case that is. */
export function useIsShowing(): boolean {
  const hasCaseBeside = usePane()?.beside !== undefined;
  return useIsFocused() || hasCaseBeside;
}

export function useHasTwoColumns(): boolean {
  const { fontScale } = useWindowDimensions();
  return (usePane()?.width ?? 0) / fontScale >= TWO_COLUMNS_FROM;
}

export function listWidthIn(width: number): number {
  return Math.min(Math.max(width - CASE_WIDTH, LIST_WIDTH.least), LIST_WIDTH.most);
}

/** Given a stack's screens, with a tab by its own name: the place of the list that the top case was opened from. */
export function placeOfListBeside(names: string[]): number | null {
  const place = names.findLastIndex((name) => !CASE_SCREENS.includes(name));
  return place < names.length - 1 && CASE_LISTS.includes(names[place] ?? '') ? place : null;
}
