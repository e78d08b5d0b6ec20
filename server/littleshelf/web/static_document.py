import gzip
import hashlib

from fastapi import Request, Response

from littleshelf.schemas import Schema


class StaticDocument:
    """A JSON response that is serialized, compressed and hashed once."""

    def __init__(self, content: Schema) -> None:
        self._body = content.model_dump_json(by_alias=True, exclude_none=True).encode()
        self._gzip_body = gzip.compress(self._body)
        self._digest = hashlib.sha256(self._body).hexdigest()

    def build_response(self, request: Request) -> Response:
        headers = {
            "ETag": f'W/"{self._digest}"',
            "Vary": "Accept-Encoding, Authorization",
        }
        if self._digest in request.headers.get("If-None-Match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(self._gzip_body, media_type="application/json", headers=headers)
        return Response(self._body, media_type="application/json", headers=headers)
