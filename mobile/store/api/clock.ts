import { create } from 'zustand';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { deviceStorage } from '@/lib/storage/stores';

const OFFSET = 'clock-offset';
const TICK_MS = 10_000;
// Smaller differences are only the time that an answer spent on its way.
const TOLERANCE_MS = 2000;

let offset = readJson<number>(deviceStorage, OFFSET) ?? 0;

const useClock = create(() => ({ now: serverNow() }));

/** The server's time, ticking. Deadlines are measured by it, since a phone's clock may be wrong. */
export function useNow(): Date {
  return useClock((clock) => clock.now);
}

export function serverNow(): Date {
  return new Date(Date.now() + offset);
}

export function syncServerTime(time: number): void {
  if (Math.abs(time - serverNow().getTime()) > TOLERANCE_MS) {
    offset = time - Date.now();
    writeJson(deviceStorage, OFFSET, offset);
  }
  tickIfFarFrom(time);
}

export function runClock(): () => void {
  tickIfFarFrom(serverNow().getTime());
  const timer = setInterval(tick, TICK_MS);
  return () => clearInterval(timer);
}

function tickIfFarFrom(time: number): void {
  if (Math.abs(time - useClock.getState().now.getTime()) > TOLERANCE_MS) tick();
}

function tick(): void {
  useClock.setState({ now: serverNow() });
}
