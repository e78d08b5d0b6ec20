import pytest
from PIL import ExifTags, Image, ImageCms

from littleshelf.photos.images import InvalidPhotoError, encode_photo
from tests.support.photos import create_image_bytes, open_image


def test_rotated_photo_is_stored_upright_at_1600_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = open_image(encode_photo(create_image_bytes((4032, 3024), exif=exif)).full_size)

    assert image.size == (1200, 1600)
    # Orientation 6 turns the black top edge to the right.
    assert image.getpixel((1190, 800)) < image.getpixel((10, 800))


def test_small_photo_is_not_enlarged():
    assert open_image(encode_photo(create_image_bytes((800, 600))).full_size).size == (800, 600)


def test_thumbnail_keeps_the_aspect_ratio():
    assert open_image(encode_photo(create_image_bytes((1600, 1200))).thumbnail).size == (800, 600)


def test_location_is_removed_from_exif_xmp_and_comment():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "Elm Street"}
    upload = create_image_bytes(
        exif=exif, xmp=b"<exif:GPS>Elm Street</exif:GPS>", comment="Elm Street"
    )
    assert upload.count(b"Elm Street") == 3

    for content in encode_photo(upload):
        assert b"Elm Street" not in content
        assert not open_image(content).getexif()


def test_color_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    photo = encode_photo(create_image_bytes(icc_profile=profile))

    assert open_image(photo.full_size).info["icc_profile"] == profile


@pytest.mark.parametrize(
    "options",
    [
        {"mode": "L"},
        {"mode": "CMYK"},
        {"progressive": True},
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (80, 60))]},
    ],
    ids=["grayscale", "cmyk", "progressive", "multi-picture"],
)
def test_jpeg_variant_is_stored_as_a_plain_jpeg(options):
    image = open_image(encode_photo(create_image_bytes(**options)).full_size)

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (800, 600))


def test_photo_over_25_megapixels_names_the_limit():
    with pytest.raises(InvalidPhotoError, match="25 megapixels"):
        encode_photo(create_image_bytes((5001, 5000), mode="L"))
