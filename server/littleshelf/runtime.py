from dataclasses import dataclass
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from littleshelf.auth.apple_client import AppleClient
from littleshelf.auth.identity import IdentityVerifier
from littleshelf.billing.verifier import EntitlementVerifier
from littleshelf.catalog.service import Catalog
from littleshelf.database.sessions import Database
from littleshelf.mail.sender import MailSender
from littleshelf.push.sender import PushSender
from littleshelf.settings import Settings
from littleshelf.storage.interface import ObjectStorage


@dataclass(frozen=True, kw_only=True)
class Services:
    """Adapters for external systems. Each entry point supplies its own."""

    identity_verifier: IdentityVerifier
    apple_client: AppleClient
    entitlement_verifier: EntitlementVerifier
    object_storage: ObjectStorage
    push_sender: PushSender
    mail_sender: MailSender


@dataclass(frozen=True, kw_only=True)
class Runtime:
    """The long-lived objects that routes and background jobs work with."""

    settings: Settings
    services: Services
    database: Database
    catalog: Catalog


def create_runtime(settings: Settings, services: Services, catalog: Catalog) -> Runtime:
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    return Runtime(settings=settings, services=services, database=database, catalog=catalog)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    return cast(Runtime, connection.app.state.runtime)


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
