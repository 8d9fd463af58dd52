import { defineTexts } from './define';

export const alerts = defineTexts({
  en: {
    title: 'Alerts',
    bell_one: 'Alerts, 1 unread',
    bell_other: 'Alerts, {{count}} unread',
    unread: 'Unread',
    unreadCount_one: '1 unread',
    unreadCount_other: '{{count}} unread',
    markAll: 'Mark all read',
    dismiss: 'Dismiss',
    more: 'and {{count}} more',
    empty: {
      title: 'No alerts',
      reporter: 'You are told here when one of your cases gets a comment or is closed.',
      staff: 'You are told here when a vehicle is stopped or a case needs you.',
    },
    mail: {
      title: 'Alerts by mail',
      on: 'On',
      off: 'Off',
      sentTo: 'Important alerts are also sent to {{email}}.',
      onlyHere: 'Alerts appear only in the app.',
      noServer: 'This server sends no mail, so alerts appear only in the app.',
    },
  },
  sv: {
    title: 'Aviseringar',
    bell_one: 'Aviseringar, 1 oläst',
    bell_other: 'Aviseringar, {{count}} olästa',
    unread: 'Oläst',
    unreadCount_one: '1 oläst',
    unreadCount_other: '{{count}} olästa',
    markAll: 'Markera alla som lästa',
    dismiss: 'Dölj',
    more: 'och {{count}} till',
    empty: {
      title: 'Inga aviseringar',
      reporter: 'Här får du veta när något av dina ärenden får en kommentar eller stängs.',
      staff: 'Här får du veta när ett fordon stoppas eller ett ärende behöver dig.',
    },
    mail: {
      title: 'Aviseringar via mejl',
      on: 'På',
      off: 'Av',
      sentTo: 'Viktiga aviseringar skickas också till {{email}}.',
      onlyHere: 'Aviseringar visas bara i appen.',
      noServer: 'Den här servern skickar inga mejl, så aviseringar visas bara i appen.',
    },
  },
});
