import type { Catalogue } from './language';

export const erasureMessages = {
  erase_one: { en: 'Give either seq or note_id.', sv: 'Ange antingen seq eller note_id.' },
  nothing_to_erase: {
    en: 'This event has no text or photo to erase.',
    sv: 'Händelsen har ingen text och inget foto att radera.',
  },
  still_active: {
    en: 'Deactivate the member before you anonymise them.',
    sv: 'Inaktivera medlemmen innan du anonymiserar hen.',
  },
  member_erased: {
    en: 'This member no longer has an account here. To come back, they need a new invite.',
    sv: 'Medlemmen har inte längre något konto här. För att komma tillbaka behövs en ny inbjudan.',
  },
} satisfies Catalogue;
