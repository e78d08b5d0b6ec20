"""Imports every model, so that `metadata` describes the whole schema."""

import littleshelf.auth.models
import littleshelf.billing.models
import littleshelf.children.models
import littleshelf.exports.models
import littleshelf.families.models
import littleshelf.growth.models
import littleshelf.idempotency.models
import littleshelf.inbox.models
import littleshelf.mail.models
import littleshelf.observations.models
import littleshelf.outbox.models
import littleshelf.rate_limits.models
import littleshelf.readiness.models
import littleshelf.reflections.models
import littleshelf.schedule.models
import littleshelf.shelf.models
import littleshelf.sync.models
import littleshelf.users.models  # noqa: F401
from littleshelf.database.base import Model

metadata = Model.metadata
