import io
from typing import NamedTuple

from PIL import Image, ImageOps

from littleshelf.errors import UnprocessableError

MAX_MEGAPIXELS = 25
FULL_SIZE_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 800
JPEG_QUALITY = 85


class EncodedPhoto(NamedTuple):
    full_size: bytes
    thumbnail: bytes


class InvalidPhotoError(UnprocessableError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_photo", f"file: {reason}")


def encode_photo(upload: bytes) -> EncodedPhoto:
    """Re-encode a JPEG upright and without metadata. A small photo is not enlarged. CPU-bound."""
    try:
        image = decode_jpeg(upload)
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(f"exceeds the limit of {MAX_MEGAPIXELS} megapixels") from error
    except Exception as error:
        # Pillow reports damaged pixel or EXIF data through many unrelated exception types.
        raise InvalidPhotoError("is not a complete JPEG image") from error

    full_size = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(full_size=full_size, thumbnail=encode_jpeg(image))


def decode_jpeg(upload: bytes) -> Image.Image:
    # The JPEG decoder also opens the multi-picture (MPO) files that some cameras write.
    with Image.open(io.BytesIO(upload), formats=["JPEG"]) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        source.thumbnail((FULL_SIZE_EDGE_PIXELS, FULL_SIZE_EDGE_PIXELS))
        image = ImageOps.exif_transpose(source).convert("RGB")
        # Only the color profile is kept, because wide-gamut photos look dull without it.
        image.info = {"icc_profile": source.info.get("icc_profile")} if source.mode == "RGB" else {}
        return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return buffer.getvalue()
