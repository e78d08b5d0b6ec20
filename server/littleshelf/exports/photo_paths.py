from littleshelf.observations.models import Observation


def build_photo_path(observation: Observation) -> str:
    """Return the path that the photo of `observation` has inside the archive."""
    return f"photos/{observation.local_time:%Y-%m-%d}-{observation.id}.jpg"


def find_photo_path(observation: Observation, photo_paths: set[str]) -> str | None:
    path = build_photo_path(observation)
    return path if path in photo_paths else None
