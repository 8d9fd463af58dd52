import {
  HandBackNote,
  OutOfTurnNote,
  ReopenNote,
  SuggestionNote,
  TakeNotes,
} from '@/components/cases/ActionNotes';
import { casesPassedOver, ratingDeparture, type FormType } from '@/lib/cases/action-form';
import { holdQuestion, SET_OFF_ROAD } from '../vehicles/hold-actions';
import type { ActionFields, ActionSpec, FieldSpec, TextSpec } from './action-spec';
import {
  AssigneeChoice,
  AssigneeWarning,
  passedOverByReopening,
  RatingWarning,
  ReopenWarning,
  SeverityChoice,
} from './ActionPickers';
import {
  CategoryCorrection,
  CorrectionWarning,
  DepotCorrection,
  OdometerCorrection,
  VehicleCorrection,
} from './CorrectionFields';
import { MainCaseChoice, MainCaseWarning } from './DuplicateFields';
import { ExpectedDate, WaitWarning } from './WaitFields';

const OPTIONAL_REASON: TextSpec<object> = { label: (t) => t('handling.text.reason') };
const PASSED_OVER: FieldSpec<number> = { initial: casesPassedOver };

/** An action, or a field of its request, that has no entry here does not compile. */
const ACTIONS: { [Type in FormType]: ActionSpec<ActionFields<Type>> } = {
  take: {
    icon: 'hand-back-right',
    label: (t) => t('handling.action.take'),
    confirm: (t) => t('handling.confirm.take'),
    isOneTap: (item) => casesPassedOver(item) === 0 && !item.would_self_promote,
    Notes: TakeNotes,
    fields: { expected_passed_over: PASSED_OVER },
    text: OPTIONAL_REASON,
  },
  assign: {
    icon: 'account-arrow-right',
    label: (t, { status }) => t(status === 'new' ? 'handling.action.assign' : 'handling.action.reassign'),
    confirm: (t) => t('handling.confirm.assign'),
    Notes: OutOfTurnNote,
    Warning: AssigneeWarning,
    isAlreadySo: (item, { to }) => to === item.assignee_id,
    fields: {
      to: { Picker: AssigneeChoice, missing: (t) => t('handling.assign.choose') },
      expected_passed_over: PASSED_OVER,
    },
    // An ordinary first assignment or rating asks for no reason, to keep the usual way short.
    text: {
      ...OPTIONAL_REASON,
      isAsked: (item) =>
        item.status !== 'new' || casesPassedOver(item) > 0 || Boolean(item.would_self_promote),
    },
  },
  set_severity: {
    icon: 'speedometer',
    label: (t) => t('handling.action.set_severity'),
    confirm: (t) => t('handling.confirm.set_severity'),
    Notes: SuggestionNote,
    Warning: RatingWarning,
    isAlreadySo: (item, { to }) => to === item.severity,
    fields: {
      to: {
        Picker: SeverityChoice,
        initial: (item) => item.severity ?? item.suggested_severity ?? undefined,
        missing: (t) => t('rating.choose'),
      },
    },
    text: { ...OPTIONAL_REASON, isAsked: (item, { to }) => ratingDeparture(item, to) !== null },
  },
  start: {
    icon: 'wrench',
    label: (t, { status }) => t(status === 'waiting' ? 'handling.action.resume' : 'handling.action.start'),
    confirm: (t) => t('handling.confirm.start'),
    isOneTap: () => true,
    fields: {},
    text: OPTIONAL_REASON,
  },
  wait: {
    icon: 'timer-sand',
    label: (t) => t('handling.action.wait'),
    confirm: (t) => t('handling.confirm.wait'),
    Warning: WaitWarning,
    fields: { until: { Picker: ExpectedDate } },
    text: { label: (t) => t('handling.wait.text') },
  },
  resolve: {
    icon: 'check-circle',
    label: (t) => t('handling.action.resolve'),
    confirm: (t) => t('handling.confirm.resolve'),
    fields: { off_road: holdQuestion('resolve') },
    text: {
      label: (t) => t('handling.text.resolve'),
      phrases: (t) => t('handling.common.resolve', { returnObjects: true }),
    },
  },
  reject: {
    icon: 'close-circle',
    label: (t) => t('handling.action.reject'),
    confirm: (t) => t('handling.confirm.reject'),
    danger: true,
    fields: { off_road: holdQuestion('reject') },
    text: {
      label: (t) => t('handling.text.reject'),
      phrases: (t) => t('handling.common.reject', { returnObjects: true }),
    },
  },
  reopen: {
    icon: 'restore',
    label: (t) => t('handling.action.reopen'),
    confirm: (t) => t('handling.confirm.reopen'),
    Notes: ReopenNote,
    Warning: ReopenWarning,
    fields: {
      off_road: holdQuestion('reopen'),
      expected_passed_over: { initial: (item, _, { off_road }) => passedOverByReopening(item, off_road) },
    },
    text: OPTIONAL_REASON,
  },
  comment: {
    icon: 'comment-text',
    label: (t) => t('handling.action.comment'),
    confirm: (t) => t('handling.confirm.comment'),
    fields: {},
    text: { label: (t) => t('handling.text.comment'), autoFocus: true },
  },
  set_off_road: SET_OFF_ROAD,
  correct: {
    icon: 'pencil',
    label: (t) => t('handling.action.correct'),
    confirm: (t) => t('handling.correct.confirm'),
    Warning: CorrectionWarning,
    fields: {
      vehicle_id: { Picker: VehicleCorrection },
      category_id: { Picker: CategoryCorrection },
      depot_id: { Picker: DepotCorrection },
      odometer_km: { Picker: OdometerCorrection },
    },
    text: { label: (t) => t('handling.correct.label') },
  },
  duplicate: {
    icon: 'call-merge',
    label: (t) => t('handling.action.duplicate'),
    confirm: (t) => t('handling.action.duplicate'),
    Warning: MainCaseWarning,
    fields: { to: { Picker: MainCaseChoice, missing: (t) => t('handling.duplicate.choose') } },
    text: OPTIONAL_REASON,
  },
  hand_back: {
    icon: 'account-arrow-left',
    label: (t) => t('handling.action.hand_back'),
    confirm: (t) => t('handling.handBack.confirm'),
    Notes: HandBackNote,
    fields: {},
    text: { label: (t) => t('handling.handBack.label'), isInternal: true },
  },
  note: {
    icon: 'lock',
    label: (t) => t('handling.note.action'),
    confirm: (t) => t('handling.note.confirm'),
    fields: {},
    text: { label: (t) => t('handling.note.label'), isInternal: true, autoFocus: true },
  },
};

/** The table has matched each picker with its field's type, so the screens treat all actions alike. */
export function actionSpec(type: FormType): ActionSpec {
  return ACTIONS[type] as ActionSpec;
}
