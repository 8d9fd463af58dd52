import { actionTextField } from '@vehicle-cases/domain';
import { useState } from 'react';
import type { FormRequest, FormType } from '@/lib/cases/action-form';
import { draftStorage } from '@/lib/storage/stores';
import { useMembership } from '../session';

/** Text typed for an action. It stays with its author until it is sent or cancelled, also through a sign-out. */
export function useActionText(caseId: string, type: FormType): [string, (text: string) => void] {
  const key = keyOf(useMembership().id, caseId, type);
  const [text, setText] = useState(() => draftStorage.getItem(key) ?? '');

  function change(typed: string): void {
    setText(typed);
    if (typed === '') draftStorage.removeItem(key);
    else draftStorage.setItem(key, typed);
  }

  return [text, change];
}

/** A text that has been changed since it was sent stays. */
export function forgetSentText(memberId: string, caseId: string, { type, text }: FormRequest): void {
  const key = keyOf(memberId, caseId, type);
  if (actionTextField.safeParse(draftStorage.getItem(key)).data === text) draftStorage.removeItem(key);
}

function keyOf(memberId: string, caseId: string, type: FormType): string {
  return `action-text:${memberId}:${caseId}:${type}`;
}
