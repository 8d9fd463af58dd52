import type { CaseRow } from '@vehicle-cases/domain';
import type { RefCallback } from 'react';
import type { FlatList } from 'react-native';

/** Phones keep a list's place by `maintainVisibleContentPosition`. The web version does the same by hand. */
export const keepScrollPosition: RefCallback<FlatList<CaseRow>> | undefined = undefined;
