import { sql, type Kysely, type Migration } from 'kysely';

import type { Dialect } from '../store.ts';

/** A table with a text key lies in that key's order, so that the check reads it straight through. */
const WORDS = {
  sqlite: { serial: 'integer primary key autoincrement', inKeyOrder: 'without rowid' },
  postgres: { serial: 'bigserial primary key', inKeyOrder: '' },
};

/** Release 0.1 dated rows by the radar's clock, which only on a live server is the wall's. */
const LIVE = `exists (select 1 from notes where name = 'served live')`;

/**
 * Makes an alert's spot erasable, and erases those whose place or position is already gone. Each
 * table is copied, so that PostgreSQL too drops the old files and the samples in its statistics.
 */
export function erasableAlerts(dialect: Dialect): Migration {
  const { serial, inKeyOrder } = WORDS[dialect];
  const script = (wallMs: number): string => `
    alter table alerts rename to "oldAlerts";
    alter table targets rename to "oldTargets";
    alter table devices rename to "oldDevices";

    create table devices (
      id text not null, "secretHash" text not null, platform text not null, language text not null,
      "deliveryMode" text not null, "nightStart" text not null, "nightEnd" text not null,
      "timeZone" text not null, "pushToken" text, "nightMode" integer not null,
      "minIntensity" integer not null, "currentPosEnabled" integer not null,
      "currentPosRadiusKm" integer not null, "clockOffsetMs" double precision not null,
      "heardMs" double precision not null, "quietChannel" integer not null default 0,
      constraint "devicesKey" primary key (id)
    ) ${inKeyOrder};
    insert into devices select *, 0 from "oldDevices" order by id;

    create table targets (
      "deviceId" text not null references devices (id) on delete cascade, id text not null,
      lat double precision not null, lon double precision not null, "radiusKm" integer not null,
      "minIntensity" integer not null, "alertsOn" integer not null, "reportedMs" double precision,
      name text, "createdAt" text, "updatedAt" text,
      constraint "targetsKey" primary key ("deviceId", id)
    ) ${inKeyOrder};
    insert into targets
      select t."deviceId", t.id, lat, lon, "radiusKm", t."minIntensity", "alertsOn",
        case when "reportedMs" is null or ${LIVE} then "reportedMs" else "heardMs" end,
        name, "createdAt", "updatedAt"
      from "oldTargets" t join devices d on d.id = t."deviceId" order by t."deviceId", t.id;

    create table alerts (
      serial ${serial}, "deviceId" text not null references devices (id) on delete cascade,
      id text not null, "targetId" text not null, platform text,
      intensity integer not null, "radiusKm" integer not null, delivery text not null,
      quiet integer not null, outcome text not null, "frameMs" double precision not null,
      "issuedMs" double precision not null, "storedMs" double precision not null,
      "placeName" text, lat double precision, lon double precision, "reportedMs" double precision,
      "cellId" text, "etaMinutes" integer, "contactMs" double precision, "distanceKm" double precision
    );
    insert into alerts (
      "deviceId", id, "targetId", platform, intensity, "radiusKm", delivery, quiet, outcome,
      "frameMs", "issuedMs", "storedMs", "reportedMs", "placeName", lat, lon, "cellId",
      "etaMinutes", "contactMs", "distanceKm"
    )
      select a."deviceId", a.id, a."targetId", a.platform, a.intensity, a."radiusKm", a.delivery,
        case when a.delivery = 'silent' and d."deliveryMode" <> 'silent'
          and coalesce(a.outcome, '') <> 'suppressed' then 1 else 0 end,
        coalesce(a.outcome, 'waiting'), a."frameMs", a."issuedMs",
        case when ${LIVE} then a."issuedMs" else ${wallMs} end, t."reportedMs",
        kept."placeName", kept.lat, kept.lon, kept."cellId",
        kept."etaMinutes", kept."contactMs", kept."distanceKm"
      from "oldAlerts" a
      join devices d on d.id = a."deviceId"
      left join targets t on t."deviceId" = a."deviceId" and t.id = a."targetId"
        and (t."reportedMs" is null or (t.lat = a.lat and t.lon = a.lon))
      left join "oldAlerts" kept on kept.serial = a.serial and t.id is not null
      order by a."frameMs", a."deviceId", a.serial;

    drop table "oldAlerts";
    drop table "oldTargets";
    drop table "oldDevices";

    delete from "alertCells" where ("frameMs", "cellId") not in
      (select distinct "frameMs", "cellId" from alerts where "cellId" is not null);
    alter table "alertCells" add column "storedMs" double precision not null default 0;
    update "alertCells" set "storedMs" = case when ${LIVE} then "frameMs" else ${wallMs} end;

    create unique index "devicesToken" on devices ("pushToken");
    create index "devicesUnreachable" on devices ("pushToken", "heardMs") where "pushToken" is null;
    create unique index "targetsId" on targets (id);
    create index "targetsReported" on targets ("reportedMs") where "reportedMs" is not null;
    create unique index "alertsOnce" on alerts ("deviceId", "frameMs", "targetId", "cellId");
    create index "alertsByAge" on alerts ("storedMs");
    create index "alertsReported" on alerts ("reportedMs") where "reportedMs" is not null;
    create index "alertsWaiting" on alerts (platform, quiet, "etaMinutes", intensity desc, serial)
      where outcome = 'waiting';
    create index "alertsFailed" on alerts ("storedMs") where outcome = 'failed';
    create index "alertCellsByAge" on "alertCells" ("storedMs")`;

  /** PostgreSQL would copy sample values into its statistics, where erasing does not reach. */
  const noSamples = `
    alter table targets alter lat set statistics 0, alter lon set statistics 0,
      alter name set statistics 0;
    alter table alerts alter lat set statistics 0, alter lon set statistics 0,
      alter "placeName" set statistics 0`;

  return {
    async up(db: Kysely<unknown>) {
      const statements = [script(Date.now()), ...(dialect === 'postgres' ? [noSamples] : [])];
      for (const statement of statements.join(';').split(';')) await sql.raw(statement).execute(db);
    },
  };
}
