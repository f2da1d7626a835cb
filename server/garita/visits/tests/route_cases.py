from django.utils import timezone

from garita.visits.tests.builders import build_pass_entry_body, build_resident_entry_body
from tests.factories import PassFactory, PhotoFactory, ResidentFactory, StaffSessionFactory, VisitFactory
from tests.support import ApiRequest, RouteCase, build_replay_metadata


def create_closed_visit(staff):
    exit_fields = {"status": "closed", "exit_staff": staff, "exit_gate": staff.gate}
    return VisitFactory(entry_staff=staff, plate_photo=PhotoFactory(complex=staff.complex), **exit_fields)


def build_list_request(staff):
    for _ in range(3):
        create_closed_visit(staff)
    return ApiRequest("/visits")


def build_detail_request(staff):
    return ApiRequest(f"/visits/{create_closed_visit(staff).id}")


def build_pass_entry_request(staff):
    host = ResidentFactory(unit__complex=staff.complex)
    body = build_pass_entry_body(
        PassFactory(unit=host.unit, host=host),
        personType="supplier",
        company="Aqua Pura",
        plate="PTR9034",
        note="Two water jugs",
        photoKeys={photo_type: str(PhotoFactory(complex=staff.complex).id) for photo_type in ("id", "plate")},
        missingPhotos=["vehicle"],
        replayMetadata=build_replay_metadata(StaffSessionFactory(staff=staff), timezone.now()),
    )
    return ApiRequest("/visits", body)


def build_resident_entry_request(staff):
    return ApiRequest("/visits", build_resident_entry_body(ResidentFactory(unit__complex=staff.complex)))


def build_exit_request(staff):
    replay_metadata = build_replay_metadata(StaffSessionFactory(staff=staff), timezone.now())
    return ApiRequest(f"/visits/{VisitFactory(entry_staff=staff).id}/exit", {"replayMetadata": replay_metadata})


def build_photo_request(staff):
    visit = VisitFactory(entry_staff=staff, missing_photos=["plate"])
    return ApiRequest(f"/visits/{visit.id}/photos/plate", {"key": str(PhotoFactory(complex=staff.complex).id)})


ROUTE_CASES = [
    RouteCase("GET", "visits", build_list_request, max_queries=3),
    RouteCase("GET", "visits/<uuid:id>", build_detail_request, max_queries=2),
    RouteCase("POST", "visits", build_pass_entry_request, max_queries=8),
    RouteCase("POST", "visits", build_resident_entry_request, max_queries=7),
    RouteCase("POST", "visits/<uuid:id>/exit", build_exit_request, max_queries=5),
    RouteCase("PUT", "visits/<uuid:id>/photos/<str:type>", build_photo_request, max_queries=5),
]
