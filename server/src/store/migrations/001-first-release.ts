import {
  sql,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
  type Migration,
} from 'kysely';

import type { Dialect } from './index.ts';

const TYPES = { text: 'text', integer: 'integer', real: 'double precision' } as const;
type Columns = Partial<Record<keyof typeof TYPES | `${keyof typeof TYPES}?`, string[]>>;

/** Columns by type. A type that ends in "?" allows null. */
function withColumns(
  table: CreateTableBuilder<string>,
  columns: Columns,
): CreateTableBuilder<string> {
  return Object.entries(columns).reduce(
    (built, [kind, names]) =>
      names.reduce(
        (so, name) =>
          so.addColumn(name, TYPES[kind.replace('?', '') as keyof typeof TYPES], (column) =>
            kind.endsWith('?') ? column : column.notNull(),
          ),
        built,
      ),
    table,
  );
}

export function firstRelease(dialect: Dialect): Migration {
  const postgres = dialect === 'postgres';
  const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();
  const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().references('devices.id').onDelete('cascade');

  async function up(db: Kysely<unknown>): Promise<void> {
    const table = (name: string): CreateTableBuilder<string> => db.schema.createTable(name);
    const numbered = (name: string): CreateTableBuilder<string> =>
      table(name).addColumn('serial', postgres ? 'bigserial' : 'integer', key);
    const statements = [
      withColumns(numbered('runs'), { text: ['json'] }),
      table('parts')
        .addColumn('key', 'text', key)
        .addColumn('bytes', postgres ? 'bytea' : 'blob', (column) => column.notNull()),
      withColumns(table('notes').addColumn('name', 'text', key), { text: ['json'] }),
      withColumns(table('devices').addColumn('id', 'text', key), {
        text: [
          'secretHash',
          'platform',
          'language',
          'deliveryMode',
          'nightStart',
          'nightEnd',
          'timeZone',
        ],
        'text?': ['pushToken'],
        integer: ['nightMode', 'minIntensity', 'currentPosEnabled', 'currentPosRadiusKm'],
        real: ['clockOffsetMs', 'heardMs'],
      }).addUniqueConstraint('devicesToken', ['pushToken'] as never),
      withColumns(numbered('targets').addColumn('deviceId', 'text', owner), {
        text: ['id'],
        'text?': ['name', 'createdAt', 'updatedAt'],
        integer: ['radiusKm', 'alertsOn', 'minIntensity'],
        real: ['lat', 'lon'],
        'real?': ['reportedMs'],
      }).addUniqueConstraint('targetsId', ['id'] as never),
      db.schema.createIndex('targetsOfDevice').on('targets').column('deviceId'),
      withColumns(numbered('alerts').addColumn('deviceId', 'text', owner), {
        text: ['id', 'targetId', 'cellId', 'delivery', 'platform'],
        'text?': ['placeName', 'outcome'],
        integer: ['radiusKm', 'intensity', 'etaMinutes'],
        real: ['lat', 'lon', 'distanceKm', 'frameMs', 'contactMs', 'issuedMs'],
      }).addUniqueConstraint('alertsOnce', ['deviceId', 'frameMs', 'targetId', 'cellId'] as never),
      db.schema.createIndex('alertsByAge').on('alerts').column('issuedMs'),
      db.schema
        .createIndex('alertsWaiting')
        .on('alerts')
        .columns(['platform', 'serial'])
        .where(sql.ref('outcome'), 'is', null),
      withColumns(table('alertCells'), {
        real: ['frameMs'],
        text: ['cellId', 'json'],
      }).addPrimaryKeyConstraint('alertCellsKey', ['frameMs', 'cellId'] as never),
    ];
    for (const statement of statements) await statement.execute();
  }
  return { up };
}
