from garita.accounts.models import Staff
from garita.calls.models import CallRecord
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita.console.admin.calls import CallAdmin
from garita.console.admin.complexes import ComplexAdmin
from garita.console.admin.locations import GateAdmin, UnitAdmin
from garita.console.admin.parcels import ParcelAdmin
from garita.console.admin.passes import PassAdmin
from garita.console.admin.residents import ResidentAdmin
from garita.console.admin.staff import StaffAdmin
from garita.console.admin.visits import VisitAdmin
from garita.console.site import site
from garita.parcels.models import Parcel
from garita.passes.models import Pass
from garita.visits.models import Visit

site.register(CallRecord, CallAdmin)
site.register(Complex, ComplexAdmin)
site.register(Gate, GateAdmin)
site.register(Parcel, ParcelAdmin)
site.register(Pass, PassAdmin)
site.register(Resident, ResidentAdmin)
site.register(Staff, StaffAdmin)
site.register(Unit, UnitAdmin)
site.register(Visit, VisitAdmin)
