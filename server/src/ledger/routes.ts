import {
  caseProofSchema,
  changesQuerySchema,
  changesSchema,
  checkpointSchema,
  consistencyQuerySchema,
  consistencySchema,
} from '@vehicle-cases/domain';
import { readCheckpoint } from '../platform/ledger-tree';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { listChanges } from './changes';
import { proveCase, proveConsistency } from './proofs';

// The ledger's size alone would tell a reporter of notes and of other people's cases.
const config = { access: 'see_all_cases' } as const;

export const ledgerRoutes: Routes = async (app, services) => {
  app.get(
    '/audit/checkpoint',
    { config, schema: { summary: "The ledger's size and root", response: { 200: checkpointSchema } } },
    (request) => asCaller(services, request, (db, { org_id }) => readCheckpoint(db, org_id)),
  );

  app.get(
    '/audit/consistency',
    {
      config,
      schema: {
        summary: 'The proof that the ledger at one size extends itself at an earlier size',
        querystring: consistencyQuerySchema,
        response: { 200: consistencySchema },
      },
    },
    (request) =>
      asCaller(services, request, (db, { org_id }) =>
        proveConsistency(db, org_id, request.query.from, request.query.to),
      ),
  );

  app.get(
    '/cases/:id/proof',
    {
      config,
      schema: {
        summary: "The leaf and inclusion proof of each of a case's events and notes that is in the ledger",
        params: idParams,
        response: { 200: caseProofSchema },
      },
    },
    (request) => asCaller(services, request, (db, { org_id }) => proveCase(db, org_id, request.params.id)),
  );

  app.get(
    '/changes',
    {
      config,
      schema: {
        summary: "Case events in the ledger's order",
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
    },
    (request) => asCaller(services, request, (db, { org_id }) => listChanges(db, org_id, request.query)),
  );
};
