import { defineTexts } from './define';

export const session = defineTexts({
  en: {
    signIn: {
      title: 'Sign in',
      headline: 'Report it once.\nFollow it to the fix.',
      pitch: 'Faults and damage on your fleet’s vehicles, handled in a fair order.',
      google: 'Continue with Google',
      cancelled: 'Sign-in was not completed. Try again.',
      ended: 'Your session has ended. Sign in again. Unsent reports are kept.',
      deactivated:
        'Your session has ended, because an admin has deactivated your membership. Unsent reports are kept.',
    },
    join: {
      title: 'Join organisation',
      hint: 'Your fleet’s admin gives you a code of 6 letters and digits. It decides which organisation you join, and in what role.',
      account: 'Signed in as {{email}}',
      returning: 'Is that the wrong account? Sign out and choose another.',
      deactivated:
        'Your membership of {{name}} is deactivated. A new code does not help: ask your admin to reactivate you.',
      code: 'Invite code',
      codeLength: 'An invite code has 6 letters and digits.',
      submit: 'Join',
    },
    newRole: { message: 'Your role is now {{role}}.', seen: 'OK' },
    profile: {
      account: 'Account',
      name: 'Name',
      email: 'Email',
      organisation: 'Organisation',
      role: 'Role',
      depot: 'Depot',
      language: 'Language',
      organisations: 'Organisations',
      switchTo: 'Switch to {{name}}',
      joinAnother: 'Join another organisation',
      unsent_one: '{{count}} report has not been sent. If you switch, it waits until you switch back.',
      unsent_other: '{{count}} reports have not been sent. If you switch, they wait until you switch back.',
    },
    signOut: {
      action: 'Sign out',
      question: 'Sign out?',
      anyway: 'Sign out anyway',
      unsent_one:
        '{{count}} report has not been sent. It stays on this device and is sent when you sign in again.',
      unsent_other:
        '{{count}} reports have not been sent. They stay on this device and are sent when you sign in again.',
      googleStays: 'The browser stays signed in to Google. On a shared device, sign out of Google too.',
    },
  },
  sv: {
    signIn: {
      title: 'Logga in',
      headline: 'Anmäl en gång.\nFölj det tills det är löst.',
      pitch: 'Fel och skador på era fordon, hanterade i rättvis ordning.',
      google: 'Fortsätt med Google',
      cancelled: 'Inloggningen slutfördes inte. Försök igen.',
      ended: 'Din session har gått ut. Logga in igen. Anmälningar som inte har skickats finns kvar.',
      deactivated:
        'Din session har avslutats, eftersom en administratör har inaktiverat ditt medlemskap. Anmälningar som inte har skickats finns kvar.',
    },
    join: {
      title: 'Gå med',
      hint: 'Du får en kod med 6 bokstäver och siffror av din administratör. Den avgör vilken organisation du går med i, och i vilken roll.',
      account: 'Inloggad som {{email}}',
      returning: 'Är det fel konto? Logga ut och välj ett annat.',
      deactivated:
        'Ditt medlemskap i {{name}} är inaktiverat. En ny kod hjälper inte: be din administratör att aktivera dig igen.',
      code: 'Inbjudningskod',
      codeLength: 'En inbjudningskod har 6 bokstäver och siffror.',
      submit: 'Gå med',
    },
    newRole: { message: 'Din roll är nu {{role}}.', seen: 'OK' },
    profile: {
      account: 'Konto',
      name: 'Namn',
      email: 'E-post',
      organisation: 'Organisation',
      role: 'Roll',
      depot: 'Depå',
      language: 'Språk',
      organisations: 'Organisationer',
      switchTo: 'Byt till {{name}}',
      joinAnother: 'Gå med i en annan organisation',
      unsent_one: '{{count}} anmälan har inte skickats. Om du byter väntar den tills du byter tillbaka.',
      unsent_other: '{{count}} anmälningar har inte skickats. Om du byter väntar de tills du byter tillbaka.',
    },
    signOut: {
      action: 'Logga ut',
      question: 'Logga ut?',
      anyway: 'Logga ut ändå',
      unsent_one:
        '{{count}} anmälan har inte skickats. Den ligger kvar på enheten och skickas när du loggar in igen.',
      unsent_other:
        '{{count}} anmälningar har inte skickats. De ligger kvar på enheten och skickas när du loggar in igen.',
      googleStays: 'Webbläsaren förblir inloggad på Google. Logga ut även från Google om enheten delas.',
    },
  },
});
