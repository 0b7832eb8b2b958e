from radstand.auth.router import router as auth_router
from radstand.credits.router import router as credits_router
from radstand.health.router import router as health_router

ROUTERS = [
    health_router,
    auth_router,
    credits_router,
]
