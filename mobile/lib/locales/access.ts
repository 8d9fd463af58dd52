import { defineTexts } from './define';

export const access = defineTexts({
  en: {
    lastUsed: 'Last used',
    never: 'Never',
    device: {
      ios_app: 'App on iPhone or iPad',
      android_app: 'App on Android',
      ios_browser: 'Browser on iPhone or iPad',
      android_browser: 'Browser on Android',
      windows_browser: 'Browser on Windows',
      mac_browser: 'Browser on Mac or iPad',
      other_browser: 'Browser',
      unknown: 'Unknown device',
    },
    devices: {
      title: 'Signed-in devices',
      about: 'Sign out one that is lost',
      current: 'In use here',
      since: 'Signed in',
      onlyHere: 'You are signed in nowhere else.',
      endSpoken: 'Sign out {{device}}, last used {{time}}',
      question: 'Sign out this device?',
      consequence:
        '{{device}} loses its access at once. If it is lost, also remove it from your Google account, or it can sign in again.',
      ended: '{{device}} is signed out.',
    },
    member: {
      lastActive: 'Last active',
      signOut: 'Sign out everywhere',
      question: 'Sign out {{name}} everywhere?',
      consequence:
        'All their devices lose access to this organisation at once, until they sign in again. A lost phone must also be removed from their Google account. For someone who has left, choose Deactivate.',
      ownConsequence:
        'All your devices, this one too, lose access to this organisation until you sign in again.',
      done: '{{name}} is signed out everywhere.',
    },
    author: {
      name: 'Reporting as {{name}}',
      switch: 'Switch account',
      question: 'Switch account?',
      kept: 'This report stays on the device for {{name}}, and is not sent. Whoever signs in next starts their own.',
      lost: 'The device’s storage is full, so the latest changes to this report would be lost.',
    },
    invite: {
      email: 'Email address (optional)',
      emailHint: 'Of their Google account. Only that account can then use the code.',
      mailedHint: 'Of their Google account. The code is mailed there, and only that account can use it.',
      onlyFor: 'Only for',
      forOneAddress: 'Only for one address',
      useAccount: 'It works only for {{email}}.',
      openQuestion: 'Create a staff code with no address?',
      openWarning:
        'Someone else who sees the code could join as {{role}} and read every case. With an email address, it works only for that person.',
      openAnyway: 'Create anyway',
      mail: {
        waiting: 'The code is waiting to be mailed. You can also share it yourself.',
        sent: 'The code has been mailed.',
        failed: 'The mail was refused. Check the address, or share the code yourself.',
      },
    },
    domainsHint:
      'Google Workspace domains, such as example.com, with commas between. Only their accounts can then join, unless an invite names another address. Empty lets any account join. Members stay either way.',
  },
  sv: {
    lastUsed: 'Senast använd',
    never: 'Aldrig',
    device: {
      ios_app: 'App på iPhone eller iPad',
      android_app: 'App på Android',
      ios_browser: 'Webbläsare på iPhone eller iPad',
      android_browser: 'Webbläsare på Android',
      windows_browser: 'Webbläsare i Windows',
      mac_browser: 'Webbläsare på Mac eller iPad',
      other_browser: 'Webbläsare',
      unknown: 'Okänd enhet',
    },
    devices: {
      title: 'Inloggade enheter',
      about: 'Logga ut en som har kommit bort',
      current: 'Används här',
      since: 'Inloggad',
      onlyHere: 'Du är inte inloggad någon annanstans.',
      endSpoken: 'Logga ut {{device}}, senast använd {{time}}',
      question: 'Logga ut enheten?',
      consequence:
        '{{device}} förlorar åtkomsten direkt. Om den har kommit bort ska du också ta bort den från ditt Google-konto, annars kan den logga in igen.',
      ended: '{{device}} är utloggad.',
    },
    member: {
      lastActive: 'Senast aktiv',
      signOut: 'Logga ut överallt',
      question: 'Logga ut {{name}} överallt?',
      consequence:
        'Personens alla enheter förlorar åtkomsten till organisationen direkt, tills hen loggar in igen. En borttappad telefon måste också tas bort från personens Google-konto. Välj Inaktivera för den som har slutat.',
      ownConsequence:
        'Alla dina enheter, även den här, förlorar åtkomsten till organisationen tills du loggar in igen.',
      done: '{{name}} är utloggad överallt.',
    },
    author: {
      name: 'Du anmäler som {{name}}',
      switch: 'Byt konto',
      question: 'Byta konto?',
      kept: 'Anmälan ligger kvar på enheten åt {{name}} och skickas inte. Den som loggar in härnäst börjar på en egen.',
      lost: 'Enhetens lagring är full, så de senaste ändringarna i anmälan skulle gå förlorade.',
    },
    invite: {
      email: 'E-postadress (valfritt)',
      emailHint: 'Till personens Google-konto. Bara det kontot kan då använda koden.',
      mailedHint: 'Till personens Google-konto. Koden mejlas dit, och bara det kontot kan använda den.',
      onlyFor: 'Bara för',
      forOneAddress: 'Bara för en adress',
      useAccount: 'Den gäller bara för {{email}}.',
      openQuestion: 'Skapa en personalkod utan adress?',
      openWarning:
        'Någon annan som ser koden skulle kunna gå med som {{role}} och läsa alla ärenden. Med en e-postadress gäller den bara den personen.',
      openAnyway: 'Skapa ändå',
      mail: {
        waiting: 'Koden väntar på att mejlas. Du kan också dela den själv.',
        sent: 'Koden har mejlats.',
        failed: 'Mejlet avvisades. Kontrollera adressen eller dela koden själv.',
      },
    },
    domainsHint:
      'Domäner i Google Workspace, till exempel example.com, med komma emellan. Bara deras konton kan då gå med, om inte en inbjudan anger en annan adress. Tomt släpper in alla konton. Medlemmar är kvar oavsett.',
  },
});
