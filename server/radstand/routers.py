from radstand.account.router import router as account_router
from radstand.audits.router import router as audits_router
from radstand.auth.router import router as auth_router
from radstand.billing.router import router as billing_router
from radstand.common_issues.router import router as common_issues_router
from radstand.credits.router import router as credits_router
from radstand.data_export.router import router as data_export_router
from radstand.devices.router import router as devices_router
from radstand.diary_imports.router import router as diary_imports_router
from radstand.fleet_reports.dashboard_router import router as dashboard_router
from radstand.fleet_reports.router import router as fleet_reports_router
from radstand.health.router import router as health_router
from radstand.holiday_checks.router import router as holiday_checks_router
from radstand.invoices.router import router as invoices_router
from radstand.legal.router import router as legal_router
from radstand.listings.router import router as listings_router
from radstand.organizations.member_router import router as members_router
from radstand.organizations.router import router as organizations_router
from radstand.photos.router import router as photos_router
from radstand.price.router import router as price_router
from radstand.recalls.router import router as recalls_router
from radstand.research_records.router import router as research_router
from radstand.sync.router import router as sync_router
from radstand.type_codes.router import router as type_codes_router
from radstand.vehicle_scans.router import router as vehicle_scans_router
from radstand.warning_lights.router import router as warning_lights_router

ROUTERS = [
    health_router,
    auth_router,
    account_router,
    data_export_router,
    legal_router,
    billing_router,
    credits_router,
    devices_router,
    recalls_router,
    listings_router,
    price_router,
    research_router,
    vehicle_scans_router,
    invoices_router,
    warning_lights_router,
    common_issues_router,
    holiday_checks_router,
    fleet_reports_router,
    dashboard_router,
    sync_router,
    diary_imports_router,
    type_codes_router,
    photos_router,
    organizations_router,
    members_router,
    audits_router,
]
