from garita.parcels.tests.factories import ParcelFactory
from tests.factories import PassFactory, ResidentFactory, UserFactory, VisitFactory
from tests.support import ApiRequest, RouteCase


def build_pass_scan_request(staff):
    host = ResidentFactory(unit__complex=staff.complex)
    guest_pass = PassFactory(unit=host.unit, host=host, uses=1)
    VisitFactory(entry_staff=staff, unit=host.unit, guest_pass=guest_pass)
    return ApiRequest("/scans", {"token": guest_pass.token})


def build_resident_scan_request(staff):
    resident = ResidentFactory(unit__complex=staff.complex, user=UserFactory())
    VisitFactory(entry_staff=staff, unit=resident.unit, resident=resident, person_type="resident")
    ParcelFactory(resident=resident)
    return ApiRequest("/scans", {"token": resident.qr_token})


ROUTE_CASES = [
    RouteCase("POST", "scans", build_pass_scan_request, max_queries=3),
    RouteCase("POST", "scans", build_resident_scan_request, max_queries=4),
]
