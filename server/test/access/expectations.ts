export const CALLERS = [
  'no token',
  'no membership',
  'reporter',
  'handler',
  'manager',
  'admin',
  'another reporter',
  "another organisation's admin",
  'deactivated admin',
] as const;

/**
 * What each caller gets for a well-formed request about the reporter's case and the organisation's rows.
 * Written out by hand, and never worked out from the permission table. A name after the route tells
 * two requests to it apart.
 */
// prettier-ignore
export const EXPECTED = {
  //                                     none  new  rep  han  man  adm  rep2 org2 gone
  'GET /':                               [302, 302, 302, 302, 302, 302, 302, 302, 302],
  'GET /app':                            [302, 302, 302, 302, 302, 302, 302, 302, 302],
  'GET /app/*':                          [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'GET /health':                         [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':                   [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'GET /auth/start':                     [302, 302, 302, 302, 302, 302, 302, 302, 302],
  'GET /auth/callback':                  [302, 302, 302, 302, 302, 302, 302, 302, 302],
  'POST /auth/exchange':                 [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'POST /auth/google':                   [200, 200, 200, 200, 200, 200, 200, 200, 200],

  'GET /me':                             [401, 200, 200, 200, 200, 200, 200, 200, 401],
  'PATCH /me':                           [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'DELETE /me':                          [401, 204, 204, 204, 204, 422, 204, 422, 401],
  'POST /auth/sign-out':                 [401, 204, 204, 204, 204, 204, 204, 204, 401],
  'POST /auth/switch':                   [401, 422, 200, 200, 200, 200, 200, 422, 401],
  'GET /sessions':                       [401, 200, 200, 200, 200, 200, 200, 200, 401],
  'DELETE /sessions/:id':                [401, 404, 204, 404, 404, 404, 404, 404, 401],
  'POST /invites/redeem':                [401, 200, 422, 422, 422, 422, 422, 200, 401],

  'POST /cases':                         [401, 403, 201, 201, 201, 201, 201, 422, 401],
  'GET /cases':                          [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /cases (by flag)':                [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /cases/stream':                   [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /cases/:id':                      [401, 403, 200, 200, 200, 200, 404, 404, 401],
  'GET /cases/:id/export':               [401, 403, 200, 200, 200, 200, 404, 404, 401],
  'POST /cases/:id/actions (comment)':   [401, 403, 200, 200, 200, 200, 404, 404, 401],
  'POST /cases/:id/actions (take)':      [401, 403, 403, 200, 200, 200, 404, 404, 401],
  'POST /cases/:id/actions (reassign)':  [401, 403, 403, 403, 200, 200, 404, 404, 401],
  'POST /cases/:id/actions (set_off_road)': [401, 403, 403, 200, 200, 200, 404, 404, 401],
  'POST /cases/:id/notes':               [401, 403, 403, 201, 201, 201, 403, 404, 401],
  'POST /cases/:id/photos (work)':       [401, 403, 403, 201, 201, 201, 404, 404, 401],
  'POST /cases/:id/erase':               [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'POST /cases/take-next':               [401, 403, 403, 200, 200, 200, 403, 204, 401],
  'POST /cases/:id/photos':              [401, 403, 201, 403, 403, 403, 404, 404, 401],
  'GET /cases/:id/photos/:photo_id':     [401, 403, 200, 200, 200, 200, 404, 404, 401],
  'GET /alerts':                         [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'POST /alerts/read':                   [401, 403, 204, 204, 204, 204, 204, 204, 401],
  'GET /audit/checkpoint':               [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /audit/consistency':              [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /cases/:id/proof':                [401, 403, 403, 200, 200, 200, 403, 404, 401],
  'GET /changes':                        [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /overview':                       [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /stats':                          [401, 403, 403, 403, 200, 200, 403, 200, 401],
  'GET /stats/staff':                    [401, 403, 403, 403, 200, 200, 403, 200, 401],
  'GET /stats/fairness':                 [401, 403, 403, 403, 200, 200, 403, 200, 401],

  'GET /depots':                         [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /depots/:id':                     [401, 403, 200, 200, 200, 200, 200, 404, 401],
  'POST /depots':                        [401, 403, 403, 403, 403, 201, 403, 201, 401],
  'PATCH /depots/:id':                   [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'GET /vehicles':                       [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /vehicles/:id':                   [401, 403, 200, 200, 200, 200, 200, 404, 401],
  'GET /vehicles/:id/history':           [401, 403, 403, 200, 200, 200, 403, 404, 401],
  'POST /vehicles':                      [401, 403, 403, 403, 403, 201, 403, 422, 401],
  'PATCH /vehicles/:id':                 [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'POST /vehicles/import':               [401, 403, 403, 403, 403, 200, 403, 422, 401],
  'GET /exports/vehicles.xlsx':          [401, 403, 403, 403, 403, 200, 403, 200, 401],
  'GET /exports/cases.xlsx':             [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /exports/cases.xlsx (by flag)':   [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /categories':                     [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'GET /categories/:id':                 [401, 403, 200, 200, 200, 200, 200, 404, 401],
  'POST /categories':                    [401, 403, 403, 403, 403, 201, 403, 201, 401],
  'PATCH /categories/:id':               [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'GET /members':                        [401, 403, 403, 200, 200, 200, 403, 200, 401],
  'GET /members/:id':                    [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'PATCH /members/:id':                  [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'POST /members/:id/anonymise':         [401, 403, 403, 403, 403, 200, 403, 404, 401],
  'POST /members/:id/sign-out':          [401, 403, 403, 403, 403, 204, 403, 404, 401],
  'GET /api-keys':                       [401, 403, 403, 403, 403, 200, 403, 200, 401],
  'POST /api-keys':                      [401, 403, 403, 403, 403, 201, 403, 201, 401],
  'DELETE /api-keys/:id':                [401, 403, 403, 403, 403, 204, 403, 404, 401],
  'GET /invites':                        [401, 403, 403, 403, 403, 200, 403, 200, 401],
  'POST /invites':                       [401, 403, 403, 403, 403, 201, 403, 201, 401],
  'DELETE /invites/:code':               [401, 403, 403, 403, 403, 204, 403, 404, 401],
  'GET /sla':                            [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'POST /sla/example':                   [401, 403, 403, 403, 403, 200, 403, 422, 401],
  'PUT /sla':                            [401, 403, 403, 403, 403, 200, 403, 200, 401],
  'GET /organisation':                   [401, 403, 200, 200, 200, 200, 200, 200, 401],
  'PATCH /organisation':                 [401, 403, 403, 403, 403, 200, 403, 200, 401],
  'GET /admin-log':                      [401, 403, 403, 403, 403, 200, 403, 200, 401],
};

export type RequestName = keyof typeof EXPECTED;

/** A key answers as the person in this column does, except where `EXPECTED_OF_KEYS` says otherwise. */
export const KEY_CALLERS = {
  'reporter key': 'another reporter',
  'handler key': 'handler',
  'manager key': 'manager',
  'revoked key': 'deactivated admin',
} as const satisfies Record<string, (typeof CALLERS)[number]>;

// prettier-ignore
export const EXPECTED_OF_KEYS: Partial<Record<RequestName, number[]>> = {
  //                                     rep  han  man  revoked
  'DELETE /me':                          [403, 403, 403, 401],
  'PATCH /me':                           [403, 403, 403, 401],
  'POST /auth/sign-out':                 [403, 403, 403, 401],
  'POST /auth/switch':                   [403, 403, 403, 401],
  'GET /sessions':                       [403, 403, 403, 401],
  'DELETE /sessions/:id':                [403, 403, 403, 401],
  'POST /invites/redeem':                [403, 403, 403, 401],
  'POST /cases/:id/actions (take)':      [404, 422, 422, 401],
  'POST /cases/take-next':               [403, 422, 422, 401],
};
