import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from littleshelf.auth.browser_router import router as browser_auth_router
from littleshelf.auth.router import router as auth_router
from littleshelf.billing.router import router as billing_router
from littleshelf.catalog.loader import load_catalog
from littleshelf.catalog.router import router as catalog_router
from littleshelf.children.router import router as children_router
from littleshelf.exports.router import router as exports_router
from littleshelf.families.router import router as families_router
from littleshelf.growth.router import router as growth_router
from littleshelf.inbox.router import router as inbox_router
from littleshelf.log_redaction import install_log_redaction
from littleshelf.mail.router import router as mail_router
from littleshelf.observations.router import router as observations_router
from littleshelf.photos.router import router as photos_router
from littleshelf.readiness.router import router as readiness_router
from littleshelf.reflections.router import router as reflections_router
from littleshelf.runtime import Services, create_runtime
from littleshelf.schedule.router import router as schedule_router
from littleshelf.schemas import ErrorResponse
from littleshelf.settings import Settings
from littleshelf.shelf.router import router as shelf_router
from littleshelf.sync.listener import ChangeListener
from littleshelf.sync.router import router as sync_router
from littleshelf.users.router import router as users_router
from littleshelf.web.body_limit import BodyLimitMiddleware
from littleshelf.web.error_handlers import register_error_handlers
from littleshelf.web.health import router as health_router
from littleshelf.web.no_store import NoStoreMiddleware

# Requests are matched in this order, so the busiest routes come first.
ROUTERS = [
    sync_router,
    observations_router,
    photos_router,
    shelf_router,
    catalog_router,
    inbox_router,
    readiness_router,
    reflections_router,
    growth_router,
    schedule_router,
    children_router,
    exports_router,
    families_router,
    users_router,
    auth_router,
    browser_auth_router,
    billing_router,
    mail_router,
    health_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    """Create the API. Raises `ContentError` if a content file is malformed."""
    install_log_redaction()
    app = create_unconfigured_app()
    app.state.runtime = create_runtime(settings, services, load_catalog(settings.content_directory))
    app.state.change_listener = ChangeListener(settings.database_url)
    return app


def create_unconfigured_app() -> FastAPI:
    """Create the routes without settings or services, which suffices for the OpenAPI document."""
    app = FastAPI(
        title="Little Shelf API",
        version="1.0.0",
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=build_operation_id,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            503: {"model": ErrorResponse, "description": "A dependency is unavailable"},
        },
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    listener_task = asyncio.create_task(app.state.change_listener.run())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    await app.state.runtime.database.close()
