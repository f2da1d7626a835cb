from garita.parcels.services import reassign_parcel
from garita.parcels.tests.builders import build_intake_body, build_reassign_body
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import PhotoFactory, ResidentFactory
from tests.support import ApiRequest, RouteCase


def create_resident(staff):
    return ResidentFactory(unit__complex=staff.complex)


def create_parcel(staff, **fields):
    return ParcelFactory(resident=create_resident(staff), received_by=staff, **fields)


def create_reassigned_parcel(staff):
    parcel = create_parcel(staff, photo=PhotoFactory(complex=staff.complex))
    resident = create_resident(staff)
    reassign_parcel(parcel_id=parcel.id, unit=resident.unit, resident=resident, reason="Wrong unit", staff=staff)
    return parcel


def build_list_request(staff):
    for _ in range(3):
        create_reassigned_parcel(staff)
        create_parcel(staff, delivered=True)
    return ApiRequest("/parcels")


def build_detail_request(staff):
    return ApiRequest(f"/parcels/{create_reassigned_parcel(staff).id}")


def build_intake_request(staff):
    photo = PhotoFactory(complex=staff.complex)
    return ApiRequest("/parcels", build_intake_body(create_resident(staff), photoKey=str(photo.id)))


def build_deliver_request(staff):
    parcel = create_parcel(staff)
    return ApiRequest(f"/parcels/{parcel.id}/deliver", {"qrToken": parcel.resident.qr_token})


def build_reassign_request(staff):
    return ApiRequest(f"/parcels/{create_parcel(staff).id}/reassign", build_reassign_body(create_resident(staff)))


def build_photo_request(staff):
    photo = PhotoFactory(complex=staff.complex)
    return ApiRequest(f"/parcels/{create_parcel(staff, is_photo_missing=True).id}/photo", {"key": str(photo.id)})


ROUTE_CASES = [
    RouteCase("GET", "parcels", build_list_request, max_queries=3),
    RouteCase("GET", "parcels/<uuid:id>", build_detail_request, max_queries=3),
    RouteCase("POST", "parcels", build_intake_request, max_queries=7),
    RouteCase("POST", "parcels/<uuid:id>/deliver", build_deliver_request, max_queries=6),
    RouteCase("POST", "parcels/<uuid:id>/reassign", build_reassign_request, max_queries=10),
    RouteCase("PUT", "parcels/<uuid:id>/photo", build_photo_request, max_queries=6),
]
