import {
  PLUS,
  buildChild,
  buildFamily,
  buildGrowthRecord,
  buildMember,
  buildObservation,
  buildReadinessMark,
  buildReflection,
  buildScheduleEntry,
  buildShelfItem,
} from '../records';
import { RouteError } from './RouteError';

function updateRecord(database, entityType, id, fields) {
  const record = database.findRecord(entityType, { id });
  if (!record) {
    throw new RouteError(403, 'forbidden');
  }
  return database.putRecord(entityType, { ...record, ...fields });
}

function createAccountRoutes(database, server) {
  const updateUser = fields => {
    server.user = { ...server.user, ...fields };
    return server.user;
  };
  const updateFamily = fields =>
    updateRecord(database, 'family', server.user.familyId, fields);
  function enterFamily(family, role) {
    const { id, displayName } = updateUser({ familyId: family.id });
    database.putRecord('member', buildMember({ id, displayName, role }));
    return database.putRecord('family', family);
  }

  return {
    'POST /auth/refresh': () => ({ sessionToken: 'renewed-token' }),
    'POST /auth/:provider': () => ({
      sessionToken: `token-${server.user.id}`,
      user: server.user,
    }),
    'DELETE /auth/:scope': () => null,
    'GET /me': () => server.user,
    'PATCH /me': ({ body }) => {
      if (body.displayName && server.user.familyId) {
        updateRecord(database, 'member', server.user.id, {
          displayName: body.displayName,
        });
      }
      return updateUser(body);
    },
    'DELETE /me': () => null,
    'POST /families': ({ body }) =>
      enterFamily(buildFamily({ ...body, ownerId: server.user.id }), 'owner'),
    'POST /families/join': () =>
      enterFamily(
        database.findRecord('family') ?? buildFamily({ ownerId: 'user-2' }),
        'member',
      ),
    'POST /families/:id/invite': () => updateFamily({ inviteCode: 'W4RT8N' }),
    'PUT /families/:id/owner': ({ body }) => {
      updateRecord(database, 'member', server.user.id, { role: 'member' });
      updateRecord(database, 'member', body.userId, { role: 'owner' });
      return updateFamily({ ownerId: body.userId });
    },
    'DELETE /families/:id/members/:userId': ({ params }) => {
      if (params.userId === server.user.id) {
        updateUser({ familyId: null });
      }
      return database.deleteRecord('member', params.userId);
    },
    'POST /family/plus': () => updateFamily(PLUS),
    'POST /exports': () => ({
      id: 'export-1',
      status: 'pending',
      progress: 0,
      downloadUrl: null,
    }),
    'GET /exports/:id': ({ params }) => ({
      ...params,
      status: 'ready',
      progress: 1,
      downloadUrl: 'https://files.example.test/export.zip',
    }),
  };
}

function createRecordRoutes(database, server) {
  const createCollectionRoutes = (path, entityType, buildRecord) => ({
    [`POST ${path}`]: ({ body }) =>
      database.putRecord(entityType, buildRecord(body)),
    [`PATCH ${path}/:id`]: ({ params, body }) =>
      updateRecord(database, entityType, params.id, body),
    [`DELETE ${path}/:id`]: ({ params }) =>
      database.deleteRecord(entityType, params.id),
  });
  const upsertRecord = (entityType, buildRecord, key, fields) =>
    database.putRecord(entityType, {
      ...(database.findRecord(entityType, key) ?? buildRecord(key)),
      ...fields,
    });

  return {
    ...createCollectionRoutes('/children', 'child', body =>
      buildChild({ ...body, freeSlot: !database.findRecord('child') }),
    ),
    ...createCollectionRoutes('/observations', 'observation', body =>
      buildObservation({ ...body, authorId: server.user.id }),
    ),
    ...createCollectionRoutes(
      '/growth-records',
      'growthRecord',
      buildGrowthRecord,
    ),
    ...createCollectionRoutes(
      '/schedule-entries',
      'scheduleEntry',
      buildScheduleEntry,
    ),
    'POST /observations/:id/photo': ({ params }) =>
      updateRecord(database, 'observation', params.id, {
        photoState: 'uploaded',
        photoRef: `photo-${server.requests.length}`,
      }),
    'GET /observations/:id/photo': ({ params }) => ({
      url: `https://files.example.test/${params.id}.jpg`,
      thumbnailUrl: `https://files.example.test/${params.id}-thumbnail.jpg`,
    }),
    'DELETE /observations/:id/photo': ({ params }) =>
      updateRecord(database, 'observation', params.id, {
        photoState: 'none',
        photoRef: null,
      }),
    'PUT /children/:childId/readiness/:activityId': ({ params, body }) =>
      upsertRecord('readinessMark', buildReadinessMark, params, body),
    'DELETE /children/:childId/readiness/:activityId': ({ params }) =>
      database
        .listRecords('readinessMark', params)
        .forEach(mark => database.deleteRecord('readinessMark', mark.id)),
    'PUT /children/:childId/reflections/:weekStart': ({ params, body }) => {
      if (
        (database.findRecord('weeklyReflection', params)?.version ?? 0) !==
        body.baseVersion
      ) {
        throw new RouteError(409, 'reflection_conflict');
      }
      return upsertRecord('weeklyReflection', buildReflection, params, {
        text: body.text,
        version: body.baseVersion + 1,
      });
    },
    'PUT /children/:childId/shelf-items/:activityId': ({
      params,
      body: { status, occurredAt },
    }) =>
      upsertRecord('shelfItem', buildShelfItem, params, {
        status,
        finishedAt: status === 'finished' ? occurredAt : null,
        position:
          Math.max(
            -1,
            ...database.listRecords('shelfItem').map(item => item.position),
          ) + 1,
      }),
    'DELETE /children/:childId/shelf-items/:activityId': ({ params }) =>
      database
        .listRecords('shelfItem', params)
        .forEach(item => database.deleteRecord('shelfItem', item.id)),
    'PUT /children/:childId/shelf-order': ({ params, body }) =>
      database
        .listRecords('shelfItem', { ...params, status: 'on_shelf' })
        .map(item =>
          database.putRecord('shelfItem', {
            ...item,
            position: body.activityIds.indexOf(item.activityId),
          }),
        ),
    'PATCH /inbox-items/:id': ({ params, body }) =>
      updateRecord(database, 'inboxItem', params.id, body),
    'POST /inbox-items/read-all': () =>
      database
        .listRecords('inboxItem')
        .forEach(item =>
          database.putRecord('inboxItem', { ...item, read: true }),
        ),
  };
}

const LOCKED_FIELDS = {
  isLocked: true,
  readiness: [],
  materials: [],
  preparation: '',
  steps: [],
};

/** Handlers by 'METHOD /path'. They store what they are sent and validate almost nothing. */
export const createRoutes = (
  database,
  server,
  { activities, exercises, guides },
) => ({
  ...createAccountRoutes(database, server),
  ...createRecordRoutes(database, server),
  'GET /sync': ({ query }) => database.getPage(query.cursor, server.pageSize),
  'GET /sync/epoch': ({ query }) => ({
    isCurrent: database.isCurrentEpoch(query.cursor),
  }),
  'GET /catalog': () => ({
    activities: activities.map(activity =>
      activity.isFree || database.findRecord('family')?.plusActive
        ? activity
        : { ...activity, ...LOCKED_FIELDS },
    ),
    exercises,
  }),
  'GET /guides': () => ({ guides }),
});
