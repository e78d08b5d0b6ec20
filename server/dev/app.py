from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.billing_router import create_billing_router
from dev.billing_store import FakeBillingStore
from dev.directory_push import DirectoryPushSender, create_push_router
from dev.directory_storage import DirectoryStorage, create_storage_router
from dev.identity_provider import FakeIdentityProvider
from dev.identity_router import create_identity_router
from dev.settings import DevSettings
from littleshelf.app import create_app
from littleshelf.runtime import Services


def create_dev_app(settings: DevSettings, services: Services) -> FastAPI:
    """Create the API with the `/dev` routes and CORS for the browser preview."""
    app = create_app(settings, services)
    dev_routers = [
        create_identity_router(FakeIdentityProvider(settings)),
        create_billing_router(FakeBillingStore(settings)),
        create_push_router(DirectoryPushSender(settings)),
        create_storage_router(DirectoryStorage(settings)),
    ]
    for router in dev_routers:
        app.include_router(router, include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Idempotency-Replayed", "Retry-After"],
    )
    return app
