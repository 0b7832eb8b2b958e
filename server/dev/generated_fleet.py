"""Generates the last 11 months of a fleet for the benchmarks, in the order of arrival."""

from uuid import UUID

from sqlalchemy import text

from dev.accounts import sign_in_test_account
from radstand.auth.schemas import Credentials
from radstand.organizations.service import create_organization
from radstand.resources import Resources
from radstand.users.models import Plan, User

# Each vehicle has a driver, 400 trips, 8 corrections, 60 costs, 4 damages, 3 audit plans and 12
# results. Sync pages by version range, so the vehicle and these have the versions 1 to 488.
STATEMENTS = """
CREATE TEMPORARY TABLE cars ON COMMIT DROP AS
SELECT n, gen_random_uuid() AS id, gen_random_uuid() AS user_id, gen_random_uuid() AS member_id
FROM generate_series(1, CAST(:vehicle_count AS integer)) AS n;

INSERT INTO users (id, email, plan, created_at)
SELECT user_id, user_id || '@example.com', 'free', now() FROM cars;

INSERT INTO memberships (id, organization_id, user_id, role, status, name, invite_email, invited_at)
SELECT member_id, :organization_id, user_id, 'driver', 'active', 'Driver ' || n, n, now() FROM cars;

INSERT INTO vehicles (id, organization_id, make, model, year, plate, inspection_due, is_sold,
    version, created_at, updated_at)
SELECT id, :organization_id, 'Volkswagen', 'Passat', 2018 + mod(n, 8), 'M RS ' || n,
    current_date + n, false, 1, now(), now()
FROM cars;

INSERT INTO version_counters (space_id, vehicle_id, version) SELECT id, id, 488 FROM cars;

INSERT INTO assignments (id, membership_id, vehicle_id)
SELECT gen_random_uuid(), member_id, id FROM cars;

CREATE TEMPORARY TABLE routes ON COMMIT DROP AS
SELECT i, n, gen_random_uuid() AS id, id AS vehicle_id, user_id, mod(i, 50) = 0 AS is_corrected,
    now() - (400 - i + mod(i * n * 37, 991) / 991.0) * interval '20 hours' AS time,
    n * 131 + (i - 1) * 60 + mod((i - 1) * (i - 1) * n, 53) AS start_km,
    n * 131 + i * 60 + mod(i * i * n, 53) AS end_km,
    CASE mod(i + n, 5) WHEN 0 THEN 'commute' WHEN 1 THEN 'private' ELSE 'business' END AS purpose
FROM generate_series(1, 400) AS i, cars;

INSERT INTO trips (id, original_id, vehicle_id, driver_id, created_by, date, start_km, end_km,
    purpose, destination, reason, partner, revision, is_cancellation, is_current,
    version, created_at, updated_at, received_at)
SELECT CASE revision WHEN 0 THEN id ELSE gen_random_uuid() END, CASE revision WHEN 1 THEN id END,
    vehicle_id, user_id, user_id, time, start_km, end_km - revision, purpose,
    CASE purpose WHEN 'business' THEN 'Münchner Straße ' || mod(i * n, 9973) || ', Augsburg' END,
    CASE purpose WHEN 'business' THEN 'Auftrag ' || i * 1000 + n END,
    CASE purpose WHEN 'business' THEN 'Kunde ' || mod(i * n, 9973) END,
    revision, false, revision = CAST(is_corrected AS integer),
    CASE revision WHEN 0 THEN 1 + i ELSE 401 + i / 50 END, time, time, time
FROM routes, generate_series(0, CAST(is_corrected AS integer)) AS revision ORDER BY time;

INSERT INTO diary_entries (id, vehicle_id, created_by, category, date, amount_cents, currency,
    mileage_km, note, is_full_fill_up, is_previous_fill_up_missed, version, created_at, updated_at)
SELECT gen_random_uuid(), id, user_id, (ARRAY['fuel', 'service', 'tyres', 'tax'])[1 + mod(i, 4)],
    current_date - (60 - i) * 5, 4000 + mod(i * n, 9000), 'EUR', i * 600, '', false, false,
    409 + i, now(), now()
FROM generate_series(1, 60) AS i, cars ORDER BY i;

INSERT INTO damages (id, vehicle_id, created_by, date, area, description, photo_ids, cost_cents,
    is_repaired, version, created_at, updated_at)
SELECT gen_random_uuid(), id, user_id, current_date - (4 - i) * 80, 'rear', 'Kratzer', '{}',
    i * n * 100, i < 4, 469 + i, now(), now()
FROM generate_series(1, 4) AS i, cars;

INSERT INTO audit_plans (id, vehicle_id, title, checklist, interval_days, next_due,
    version, created_at, updated_at)
SELECT gen_random_uuid(), id, 'Prüfung ' || i, '{Bremsen}', 90, current_date + mod(i * n, 90),
    469 + i * 5, now(), now()
FROM generate_series(1, 3) AS i, cars;

INSERT INTO audit_results (id, vehicle_id, plan_id, title, date, items, is_passed, note,
    version, created_at, updated_at)
SELECT gen_random_uuid(), vehicle_id, id, title, next_due - i * 90,
    '[{"label": "Bremsen", "is_passed": true}]', true, '', version + i, now(), now()
FROM generate_series(1, 4) AS i, audit_plans
"""


async def insert_records(resources: Resources, organization_id: UUID, vehicle_count: int) -> None:
    parameters = {"organization_id": organization_id, "vehicle_count": vehicle_count}
    async with resources.session_factory.begin() as session:
        for statement in STATEMENTS.split(";"):
            await session.execute(text(statement), parameters)


async def vacuum_database(resources: Resources) -> None:
    """Do what autovacuum does in a database that has grown over months."""
    async with resources.session_factory() as session:
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        await connection.execute(text("VACUUM ANALYZE"))


async def generate_fleet(resources: Resources, vehicle_count: int) -> Credentials:
    """Return the credentials of its owner."""
    credentials = await sign_in_test_account(resources, plan=Plan.BUSINESS_PRO)
    async with resources.session_factory.begin() as session:
        owner = await session.get_one(User, credentials.account.id)
        membership = await create_organization(session, owner, "Generated fleet")
    await insert_records(resources, membership.organization_id, vehicle_count)
    await vacuum_database(resources)
    return credentials
