import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { Alert } from '@vehicle-cases/domain';
import { useEffect, type ReactElement } from 'react';
import { ArrivalCard } from '@/components/alerts/ArrivalCard';
import { useInForeground } from '@/lib/device/app-state';
import { dismissArrivals, useArrivals } from '@/store/alerts/arrivals';

const SHOWN_MS = 8000;

/** Alerts that arrived while the app was open. Like the snackbar, they take their room from the foot of the content. */
export function ArrivedAlerts(): ReactElement | null {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const focused = useIsFocused();
  const inFront = useInForeground();
  const { urgent, passing } = useArrivals();

  useEffect(() => {
    const timer = passing && focused && inFront ? setTimeout(() => dismiss(passing), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [passing, focused, inFront]);

  if (!focused) return null;
  // The case that is on screen shows the change itself, and reads the alert.
  const openId = name === 'CaseDetail' && (params as { id: string }).id;
  const [first, ...behind] = urgent.filter(({ case_id }) => case_id !== openId);
  const handlers = {
    // Pushed, so that Back returns to whatever the alert interrupted.
    onOpen: ({ case_id }: Alert) => navigation.dispatch(StackActions.push('CaseDetail', { id: case_id })),
    onDismiss: dismiss,
  };
  return (
    <>
      {passing && passing.case_id !== openId && name !== 'Alerts' && (
        <ArrivalCard key={passing.id} alert={passing} {...handlers} />
      )}
      {first && <ArrivalCard key={first.id} alert={first} behind={behind.length} {...handlers} />}
    </>
  );
}

function dismiss(alert: Alert): void {
  dismissArrivals(({ id }) => id === alert.id);
}
