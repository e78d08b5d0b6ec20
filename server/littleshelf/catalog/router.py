from fastapi import APIRouter, Request, Response

from littleshelf.auth.dependencies import UserReadContext
from littleshelf.catalog.schemas import CatalogResponse, GuidesResponse
from littleshelf.runtime import CurrentRuntime

router = APIRouter(
    tags=["catalog"], responses={304: {"description": "If-None-Match names the current ETag"}}
)


@router.get("/catalog", response_model=CatalogResponse)
async def get_catalog(
    context: UserReadContext, runtime: CurrentRuntime, request: Request
) -> Response:
    catalog = runtime.catalog
    document = catalog.plus_document if context.plus_active else catalog.free_document
    return document.build_response(request)


@router.get("/guides", response_model=GuidesResponse)
async def get_guides(
    _context: UserReadContext, runtime: CurrentRuntime, request: Request
) -> Response:
    return runtime.catalog.guides_document.build_response(request)
