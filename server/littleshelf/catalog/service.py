from littleshelf.catalog.schemas import (
    Activity,
    ActivitySummary,
    CatalogResponse,
    Exercise,
    Guide,
    GuidesResponse,
)
from littleshelf.errors import UnprocessableError
from littleshelf.web.static_document import StaticDocument

UNLOCKED_FIELD_NAMES = {*ActivitySummary.model_fields, "hazards", "safety"}


class Catalog:
    """The content, with its responses encoded once per access level."""

    def __init__(
        self, *, activities: list[Activity], exercises: list[Exercise], guides: list[Guide]
    ) -> None:
        self.activities_by_id = {activity.id: activity for activity in activities}
        self.exercises = exercises
        self.guides = guides
        free_plan_activities = [
            activity if activity.is_free else lock_activity(activity) for activity in activities
        ]
        self.plus_document = StaticDocument(
            CatalogResponse(activities=activities, exercises=exercises)
        )
        self.free_document = StaticDocument(
            CatalogResponse(activities=free_plan_activities, exercises=exercises)
        )
        self.guides_document = StaticDocument(GuidesResponse(guides=guides))

    def get_activity(self, activity_id: str) -> Activity:
        if activity_id not in self.activities_by_id:
            raise UnprocessableError(
                "unknown_activity", f"activityId '{activity_id}' is not in the catalog"
            )
        return self.activities_by_id[activity_id]


def lock_activity(activity: Activity) -> Activity:
    return Activity(**activity.model_dump(include=UNLOCKED_FIELD_NAMES), is_locked=True)
