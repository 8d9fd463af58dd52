import type { ActionType } from '@vehicle-cases/domain';
import { useState } from 'react';
import { draftStorage } from '@/lib/storage/stores';
import { useMembership } from '../session';

/** Text typed for an action. It stays with its author until it is sent, through Back, a restart or a sign-out. */
export function useActionText(caseId: string, type: ActionType): [string, (text: string) => void] {
  const key = `action-text:${useMembership().id}:${caseId}:${type}`;
  const [text, setText] = useState(() => draftStorage.getItem(key) ?? '');

  function change(typed: string): void {
    setText(typed);
    if (typed === '') draftStorage.removeItem(key);
    else draftStorage.setItem(key, typed);
  }

  return [text, change];
}
