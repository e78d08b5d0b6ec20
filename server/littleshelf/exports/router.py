from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberReadContext, MemberWriteContext
from littleshelf.exports import service
from littleshelf.exports.models import Export
from littleshelf.exports.schemas import ExportRead
from littleshelf.records import get_record
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("", status_code=201)
async def start_export(context: MemberWriteContext, runtime: CurrentRuntime) -> ExportRead:
    export = await service.start_export(context)
    return service.describe_export(export, runtime.services.object_storage)


@router.get("/{id}")
async def get_export(
    context: MemberReadContext, runtime: CurrentRuntime, export_id: IdPath
) -> ExportRead:
    export = await get_record(context, Export, export_id)
    return service.describe_export(export, runtime.services.object_storage)
