import type { Catalogue } from './language';

export const accessMessages = {
  unauthenticated: {
    en: 'Your session has ended. Sign in again.',
    sv: 'Din session har gått ut. Logga in igen.',
  },
  deactivated: {
    en: 'An admin has deactivated your membership.',
    sv: 'En administratör har inaktiverat ditt medlemskap.',
  },
  created_earlier: {
    en: 'This client_id has already created something else, or something that is gone. Use a new one.',
    sv: 'Detta client_id har redan skapat något annat, eller något som är borta. Använd ett nytt.',
  },
  sign_in_failed: {
    en: 'Sign-in did not succeed. Try again.',
    sv: 'Inloggningen lyckades inte. Försök igen.',
  },
  sign_in_unavailable: {
    en: 'Google cannot be reached right now. Try again in a moment.',
    sv: 'Google går inte att nå just nu. Försök igen om en stund.',
  },
  bad_return_url: {
    en: 'Sign-in may not return to this address. The operator lists the allowed ones in APP_RETURN_URLS.',
    sv: 'Inloggningen får inte återvända till den adressen. Driftansvarig anger de tillåtna i APP_RETURN_URLS.',
  },
  sign_in_expired: {
    en: 'This sign-in has expired or is already finished. Start again from the app.',
    sv: 'Inloggningen har gått ut eller är redan klar. Börja om från appen.',
  },
  sign_in_stopped: { en: 'Sign-in did not finish', sv: 'Inloggningen slutfördes inte' },
  back_to_app: { en: 'Back to the app', sv: 'Tillbaka till appen' },
  open_phone_app: { en: 'Open the phone app', sv: 'Öppna mobilappen' },
  open_web_app: { en: 'Continue in this browser', sv: 'Fortsätt i den här webbläsaren' },
  forbidden: { en: 'Your role does not allow this.', sv: 'Din roll tillåter inte det här.' },
  no_membership: {
    en: 'Join an organisation with an invite code first.',
    sv: 'Gå först med i en organisation med en inbjudningskod.',
  },
  not_your_organisation: {
    en: 'You are not an active member of this organisation.',
    sv: 'Du är inte aktiv medlem i den organisationen.',
  },
  last_admin: {
    en: 'An organisation needs one active admin. Make someone else an admin first.',
    sv: 'En organisation behöver en aktiv administratör. Gör någon annan till administratör först.',
  },
  invalid_invite: {
    en: 'The code is wrong, expired or used up. Ask your admin for a new one.',
    sv: 'Koden är fel, har gått ut eller är förbrukad. Be din administratör om en ny.',
  },
  too_many_codes: {
    en: 'Too many wrong codes. Check the code with your admin, and try again in 15 minutes.',
    sv: 'För många felaktiga koder. Kontrollera koden med din administratör och försök igen om 15 minuter.',
  },
  already_member: {
    en: 'You already belong to this organisation. If you were deactivated, ask its admin to reactivate you.',
    sv: 'Du tillhör redan organisationen. Om du har inaktiverats kan dess administratör aktivera dig igen.',
  },
  invite_uses: { en: 'Give 1 to 1,000 uses.', sv: 'Ange 1 till 1 000 användningar.' },
  invite_expiry: {
    en: 'Choose an expiry in the future, at most a year away.',
    sv: 'Välj ett slutdatum i framtiden, högst ett år bort.',
  },
} satisfies Catalogue;
