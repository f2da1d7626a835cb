from collections import defaultdict
from dataclasses import dataclass, field

from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Complex, Resident, Unit
from garita.console.matching import build_resident_key, build_unit_key
from garita.console.roster.errors import RowError
from garita.console.roster.forms import CONTACT_FIELDS
from garita.console.roster.parser import RosterEntry
from garita.core.events import publish_data_changed
from garita.core.models import refresh_search_text
from garita.portal.services.sign_in import end_portal_sessions

BATCH_SIZE = 500
PREVIEW_ROW_COUNT = 10


class Outcome(models.TextChoices):
    """What an import does with a row, in the order in which the preview lists the rows."""

    CHANGED = "changed", _("Changed")
    MOVED_OUT = "moved_out", _("Moved out")
    NEW = "new", _("New")
    UNCHANGED = "unchanged", _("Unchanged")


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    outcome: Outcome
    resident: Resident
    # The stored values of the contact fields that the row changes.
    previous_contacts: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class RosterPlan:
    rows: list[PlannedRow]
    new_units: list[Unit]

    @property
    def counts(self) -> dict[str, int]:
        return {outcome.value: len(self.get_residents(outcome)) for outcome in Outcome}

    @property
    def first_rows(self) -> list[PlannedRow]:
        return [row for outcome in Outcome for row in self.rows if row.outcome == outcome][:PREVIEW_ROW_COUNT]

    def get_residents(self, outcome: Outcome) -> list[Resident]:
        return [row.resident for row in self.rows if row.outcome == outcome]


def preview_roster(*, complex: Complex, entries: list[RosterEntry]) -> RosterPlan:
    """Return the units and residents as an import of `entries` would leave them, without saving any."""
    unit_by_key = {build_unit_key(unit.label): unit for unit in complex.units.all()}
    residents_by_key = defaultdict(list)
    for resident in Resident.objects.filter(unit__complex=complex).select_related("unit"):
        residents_by_key[build_resident_key(resident.unit.label, resident.name)].append(resident)

    plan = RosterPlan(rows=[], new_units=[])
    for entry in entries:
        unit_key = build_unit_key(entry.unit_label)
        if unit_key not in unit_by_key:
            unit_by_key[unit_key] = Unit(complex=complex, label=entry.unit_label)
            plan.new_units.append(unit_by_key[unit_key])
        matching_residents = residents_by_key[build_resident_key(entry.unit_label, entry.name)]
        plan.rows.append(plan_row(entry, unit_by_key[unit_key], matching_residents))
    return plan


def plan_row(entry: RosterEntry, unit: Unit, matching_residents: list[Resident]) -> PlannedRow:
    if not matching_residents:
        resident = Resident(unit=unit, name=entry.name, **entry.contacts)
        resident.update_search_text()
        return PlannedRow(entry.row_number, Outcome.NEW, resident)

    active_residents = [resident for resident in matching_residents if resident.active]
    if not active_residents:
        # An outdated roster must not restore the access of a former resident.
        return PlannedRow(entry.row_number, Outcome.MOVED_OUT, matching_residents[0])
    for resident in active_residents:
        if not get_differing_contacts(resident, entry):
            return PlannedRow(entry.row_number, Outcome.UNCHANGED, resident)
    if len(active_residents) > 1:
        raise build_ambiguity_error(entry)

    resident = active_residents[0]
    previous_contacts = get_differing_contacts(resident, entry)
    for field_name in previous_contacts:
        setattr(resident, field_name, entry.contacts[field_name])
    return PlannedRow(entry.row_number, Outcome.CHANGED, resident, previous_contacts)


def get_differing_contacts(resident: Resident, entry: RosterEntry) -> dict[str, str]:
    stored_contacts = {field_name: str(getattr(resident, field_name)) for field_name in entry.contacts}
    return {name: value for name, value in stored_contacts.items() if value != entry.contacts[name]}


def build_ambiguity_error(entry: RosterEntry) -> ValidationError:
    problem = _("Several residents of %(unit)s are named %(name)s. Tell their names apart under Residents first.")
    return RowError(entry.row_number, problem % {"unit": entry.unit_label, "name": entry.name})


@transaction.atomic
def import_roster(*, complex: Complex, entries: list[RosterEntry]) -> RosterPlan:
    # The lock makes a concurrent confirmation wait, and then find every row unchanged.
    Complex.objects.select_for_update(no_key=True).get(id=complex.id)
    plan = preview_roster(complex=complex, entries=entries)
    residents = plan.get_residents(Outcome.NEW) + plan.get_residents(Outcome.CHANGED)
    if residents:
        Unit.objects.bulk_create(plan.new_units, BATCH_SIZE)
        Resident.objects.bulk_create(
            residents, BATCH_SIZE, update_conflicts=True, unique_fields=["id"], update_fields=CONTACT_FIELDS
        )
        end_portal_sessions(residents=[row.resident for row in plan.rows if row.previous_contacts.get("email")])
        # bulk_create sends no post_save signal.
        unit_ids = {resident.unit_id for resident in plan.get_residents(Outcome.NEW)}
        refresh_search_text(complex.chat_threads.filter(unit__in=unit_ids).select_related("unit"))
        publish_data_changed(complex.id, "directory")
    return plan
