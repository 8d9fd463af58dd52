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
  sign_in_again: {
    en: 'This organisation needs a new sign-in. Sign out, sign in again, and then switch to it.',
    sv: 'Den här organisationen kräver en ny inloggning. Logga ut, logga in igen och byt sedan till den.',
  },
  not_for_keys: {
    en: 'This call is for a person who has signed in, not for an API key.',
    sv: 'Det här anropet är till för en inloggad person, inte för en API-nyckel.',
  },
  key_as_assignee: {
    en: 'This would make an API key the assignee. A person has to do it.',
    sv: 'Det här skulle göra en API-nyckel ansvarig. En person måste göra det.',
  },
  last_admin: {
    en: 'An organisation needs one active admin. Make someone else an admin first.',
    sv: 'En organisation behöver en aktiv administratör. Gör någon annan till administratör först.',
  },
  invalid_invite: {
    en: 'The code is wrong, expired or used up, or is for another Google account. Ask your admin for a new one.',
    sv: 'Koden är fel, har gått ut eller är förbrukad, eller gäller ett annat Google-konto. Be din administratör om en ny.',
  },
  too_many_codes: {
    en: 'Too many wrong codes. Check the code with your admin, and try again in 15 minutes.',
    sv: 'För många felaktiga koder. Kontrollera koden med din administratör och försök igen om 15 minuter.',
  },
  codes_paused: {
    en: 'This server has had too many wrong codes, so for now only a code made for your own address works. Check the code, or ask your admin for one.',
    sv: 'Servern har fått för många felaktiga koder, så just nu fungerar bara en kod som gäller din egen adress. Kontrollera koden eller be din administratör om en.',
  },
  bad_email: {
    en: 'Give one email address, such as name@example.com.',
    sv: 'Ange en e-postadress, till exempel namn@example.com.',
  },
  bad_domain: {
    en: 'Give only the part after the @, such as example.com.',
    sv: 'Ange bara delen efter @, till exempel example.com.',
  },
  gmail_domain: {
    en: 'Gmail is no company domain. Invite people who use Gmail by their address.',
    sv: 'Gmail är ingen företagsdomän. Bjud in dem som använder Gmail med deras adress.',
  },
  too_many_domains: { en: 'Give at most 50 domains.', sv: 'Ange högst 50 domäner.' },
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
