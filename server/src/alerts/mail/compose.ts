import { alertText, URGENT_ALERT_KINDS, type Language } from '@vehicle-cases/domain';
import type { Mail } from '../../platform/mailer';
import type { MailContent, MailedAlert } from './content';

const MOST_LINES = 50;

const WORDS: Record<Language, { more(count: number): string; all: string; turnOff: string }> = {
  en: {
    more: (count) => `and ${count} more`,
    all: 'All your alerts',
    turnOff: 'Turn these mails off in Profile',
  },
  sv: {
    more: (count) => `och ${count} till`,
    all: 'Alla dina aviseringar',
    turnOff: 'Stäng av de här mejlen under Profil',
  },
};

/** Plain text, with nothing that anyone typed on a case. What is urgent comes first, and gives the subject. */
export function composeMail({ member, alerts }: MailContent, messageId: string, publicUrl: string): Mail {
  const language = member.language ?? 'en';
  const words = WORDS[language];
  const link = (path: string): string =>
    `${publicUrl}/app/${path}${member.has_other_organisations ? `?org=${member.org_id}` : ''}`;
  const line = (alert: MailedAlert): string =>
    `#${alert.case_number} · ${alert.registration}: ${alertText(alert, language)}`;
  const urgency = ({ kind }: MailedAlert): number => Number(URGENT_ALERT_KINDS.includes(kind));
  const shown = [...alerts].sort((one, other) => urgency(other) - urgency(one)).slice(0, MOST_LINES);
  const hidden = alerts.length - shown.length;
  const paragraphs = [
    ...shown.map((alert) => `${line(alert)}\n${link(`cases/${alert.case_id}`)}`),
    ...(hidden > 0 ? [`… ${words.more(hidden)}. ${words.all}:\n${link('alerts')}`] : []),
    `-- \n${member.org_name}\n${words.turnOff}: ${link('profile')}\n`,
  ];
  return {
    id: messageId,
    to: member.email,
    subject: line(shown[0]!) + (alerts.length > 1 ? ` (${words.more(alerts.length - 1)})` : ''),
    text: paragraphs.join('\n\n'),
  };
}
