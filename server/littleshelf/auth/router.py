from fastapi import APIRouter

from littleshelf.auth import service
from littleshelf.auth.dependencies import UserWriteContext
from littleshelf.auth.schemas import SessionTokenResponse, SignInRequest, SignInResponse
from littleshelf.runtime import CurrentRuntime

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/apple")
async def sign_in_with_apple(runtime: CurrentRuntime, body: SignInRequest) -> SignInResponse:
    return await service.sign_in(runtime, provider="apple", body=body)


@router.post("/google")
async def sign_in_with_google(runtime: CurrentRuntime, body: SignInRequest) -> SignInResponse:
    return await service.sign_in(runtime, provider="google", body=body)


@router.post("/refresh")
async def refresh_session(
    context: UserWriteContext, runtime: CurrentRuntime
) -> SessionTokenResponse:
    session_token = await service.refresh_session(context, settings=runtime.settings)
    return SessionTokenResponse(session_token=session_token)


@router.delete("/session", status_code=204)
async def revoke_session(context: UserWriteContext) -> None:
    await service.revoke_session(context)


@router.delete("/sessions", status_code=204)
async def revoke_all_sessions(context: UserWriteContext) -> None:
    await service.revoke_all_sessions(context)
