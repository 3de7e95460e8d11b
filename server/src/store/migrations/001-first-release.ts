import { sql, type ColumnBuilderCallback, type Kysely, type Migration } from 'kysely';

import type { Dialect } from '../store.ts';

const key: ColumnBuilderCallback = (column) => column.primaryKey();
const required: ColumnBuilderCallback = (column) => column.notNull();
const owner: ColumnBuilderCallback = (column) =>
  column.notNull().references('devices.id').onDelete('cascade');

export function firstRelease(dialect: Dialect): Migration {
  const serial = dialect === 'postgres' ? 'bigserial' : 'integer';
  const bytes = dialect === 'postgres' ? 'bytea' : 'blob';

  async function up({ schema }: Kysely<unknown>): Promise<void> {
    await schema
      .createTable('runs')
      .addColumn('serial', serial, key)
      .addColumn('json', 'text', required)
      .execute();
    await schema
      .createTable('parts')
      .addColumn('key', 'text', key)
      .addColumn('bytes', bytes, required)
      .execute();
    await schema
      .createTable('notes')
      .addColumn('name', 'text', key)
      .addColumn('json', 'text', required)
      .execute();
    await schema
      .createTable('devices')
      .addColumn('id', 'text', key)
      .addColumn('secretHash', 'text', required)
      .addColumn('platform', 'text', required)
      .addColumn('language', 'text', required)
      .addColumn('deliveryMode', 'text', required)
      .addColumn('nightStart', 'text', required)
      .addColumn('nightEnd', 'text', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('pushToken', 'text')
      .addColumn('nightMode', 'integer', required)
      .addColumn('minIntensity', 'integer', required)
      .addColumn('currentPosEnabled', 'integer', required)
      .addColumn('currentPosRadiusKm', 'integer', required)
      .addColumn('clockOffsetMs', 'double precision', required)
      .addColumn('heardMs', 'double precision', required)
      .addUniqueConstraint('devicesToken', ['pushToken'])
      .execute();
    await schema
      .createTable('targets')
      .addColumn('serial', serial, key)
      .addColumn('deviceId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('name', 'text')
      .addColumn('createdAt', 'text')
      .addColumn('updatedAt', 'text')
      .addColumn('radiusKm', 'integer', required)
      .addColumn('alertsOn', 'integer', required)
      .addColumn('minIntensity', 'integer', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lon', 'double precision', required)
      .addColumn('reportedMs', 'double precision')
      .addUniqueConstraint('targetsId', ['id'])
      .execute();
    await schema.createIndex('targetsOfDevice').on('targets').column('deviceId').execute();
    await schema
      .createTable('alerts')
      .addColumn('serial', serial, key)
      .addColumn('deviceId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('targetId', 'text', required)
      .addColumn('cellId', 'text', required)
      .addColumn('delivery', 'text', required)
      .addColumn('platform', 'text', required)
      .addColumn('placeName', 'text')
      .addColumn('outcome', 'text')
      .addColumn('radiusKm', 'integer', required)
      .addColumn('intensity', 'integer', required)
      .addColumn('etaMinutes', 'integer', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lon', 'double precision', required)
      .addColumn('distanceKm', 'double precision', required)
      .addColumn('frameMs', 'double precision', required)
      .addColumn('contactMs', 'double precision', required)
      .addColumn('issuedMs', 'double precision', required)
      .addUniqueConstraint('alertsOnce', ['deviceId', 'frameMs', 'targetId', 'cellId'])
      .execute();
    await schema.createIndex('alertsByAge').on('alerts').column('issuedMs').execute();
    await schema
      .createIndex('alertsWaiting')
      .on('alerts')
      .columns(['platform', 'serial'])
      .where(sql.ref('outcome'), 'is', null)
      .execute();
    await schema
      .createTable('alertCells')
      .addColumn('frameMs', 'double precision', required)
      .addColumn('cellId', 'text', required)
      .addColumn('json', 'text', required)
      .addPrimaryKeyConstraint('alertCellsKey', ['frameMs', 'cellId'])
      .execute();
  }
  return { up };
}
