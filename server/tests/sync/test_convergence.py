"""Two phones write, replay earlier requests and pull partial pages, in any order."""

from dataclasses import dataclass, field
from uuid import uuid4

import hypothesis
from hypothesis import HealthCheck, given, strategies

from tests.support.bodies import build_observation
from tests.support.families import create_family
from tests.support.replica import Replica


@dataclass
class Phone:
    """Each action takes a small positive `number` that selects its target or page size."""

    replica: Replica
    child_id: str
    expected_notes: dict = field(default_factory=dict)
    sent_requests: list = field(default_factory=list)

    async def send_request(self, method, path, body=None):
        request = {
            "method": method,
            "path": path,
            "json": body,
            "headers": {"Idempotency-Key": uuid4().hex},
        }
        self.sent_requests.append(request)
        assert (await self.replica.caller.request(**request)).is_success

    async def create_note(self, number):
        body = build_observation(self.child_id, note=f"Note {number}")
        await self.send_request("POST", "/observations", body)
        self.expected_notes[body["id"]] = body["note"]

    async def edit_note(self, number):
        if note_id := select_item(self.expected_notes, number):
            note = f"Edit {len(self.sent_requests)}"
            await self.send_request("PATCH", f"/observations/{note_id}", {"note": note})
            self.expected_notes[note_id] = note

    async def delete_note(self, number):
        if note_id := select_item(self.expected_notes, number):
            await self.send_request("DELETE", f"/observations/{note_id}")
            del self.expected_notes[note_id]

    async def replay_request(self, number):
        if request := select_item(self.sent_requests, number):
            assert (await self.replica.caller.request(**request)).is_success

    async def pull_page(self, number):
        await self.replica.pull_page(limit=number)

    async def restart_first_sync(self, number):
        self.replica = Replica(self.replica.caller)
        await self.pull_page(number)


def select_item(items, number):
    return list(items)[number % len(items)] if items else None


ACTIONS = [
    Phone.create_note,
    Phone.edit_note,
    Phone.delete_note,
    Phone.replay_request,
    Phone.pull_page,
    Phone.restart_first_sync,
]
STEP = strategies.tuples(
    strategies.integers(0, 1), strategies.sampled_from(ACTIONS), strategies.integers(1, 6)
)


@hypothesis.settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=strategies.lists(STEP, min_size=20, max_size=40))
async def test_replicas_converge_on_the_acknowledged_writes(client, database, steps):
    family = await create_family(client, database)
    callers = [family.owner, await family.add_member()]
    phones = [Phone(Replica(caller), family.child_id) for caller in callers]

    for phone_index, action, number in steps:
        await action(phones[phone_index], number)

    for phone in phones:
        await phone.replica.pull_all_pages(limit=5)
        server_state = Replica(phone.replica.caller)
        await server_state.pull_all_pages()
        notes = {
            entity_id: record["note"]
            for (entity_type, entity_id), record in phone.replica.records.items()
            if entity_type == "observation"
        }
        assert phone.replica.records == server_state.records
        assert notes == phones[0].expected_notes | phones[1].expected_notes
