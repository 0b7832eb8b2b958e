from radstand.auth.router import router as auth_router
from radstand.billing.router import router as billing_router
from radstand.credits.router import router as credits_router
from radstand.health.router import router as health_router
from radstand.recalls.router import router as recalls_router
from radstand.research.router import router as research_router
from radstand.sync.router import router as sync_router
from radstand.type_codes.router import router as type_codes_router
from radstand.warning_lights.router import router as warning_lights_router

ROUTERS = [
    health_router,
    auth_router,
    billing_router,
    credits_router,
    recalls_router,
    research_router,
    warning_lights_router,
    sync_router,
    type_codes_router,
]
