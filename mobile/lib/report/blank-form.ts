import type { ReportForm } from './form';

// Apart from the form's schemas, which are slow to build and not needed as the app opens.
export function blankForm(clientId: string): ReportForm {
  return {
    version: 1,
    client_id: clientId,
    step: 'subject',
    refusal: null,
    vehicle: null,
    kind: null,
    category: null,
    drivable: null,
    description: '',
    odometer: '',
    location_text: '',
    position: null,
    photos: [],
    unprepared_photos: 0,
    removed_photo: null,
  };
}
