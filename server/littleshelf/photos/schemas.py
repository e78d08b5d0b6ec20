from littleshelf.schemas import Schema


class PhotoUrls(Schema):
    """Signed URLs that expire after five minutes."""

    url: str
    thumbnail_url: str
