from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.growth import service
from littleshelf.growth.models import GrowthRecord
from littleshelf.growth.schemas import GrowthRecordCreate, GrowthRecordRead, GrowthRecordUpdate
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/growth-records", tags=["growth"])


@router.post("", status_code=201, response_model=GrowthRecordRead)
async def create_growth_record(
    context: MemberWriteContext, body: GrowthRecordCreate
) -> GrowthRecord:
    return await service.create_growth_record(context, body=body)


@router.patch("/{id}", response_model=GrowthRecordRead)
async def update_growth_record(
    context: MemberWriteContext, record_id: IdPath, body: GrowthRecordUpdate
) -> GrowthRecord:
    return await service.update_growth_record(context, record_id=record_id, body=body)


@router.delete("/{id}", status_code=204)
async def delete_growth_record(context: MemberWriteContext, record_id: IdPath) -> None:
    await service.delete_growth_record(context, record_id=record_id)
